import { getEntitlement, listProducts, PLAN_LIMITS, type Entitlement, type Subscription } from "@messenger/contract";
import { useQuery } from "@tanstack/react-query";
import FileUp from "lucide-react-native/icons/file-up";
import Info from "lucide-react-native/icons/info";
import Pin from "lucide-react-native/icons/pin";
import Smile from "lucide-react-native/icons/smile";
import Star from "lucide-react-native/icons/star";
import { endpointKey, useAction } from "../../account";
import {
  Block,
  Button,
  confirm,
  formatDate,
  Icon,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
  showToast,
  Text,
} from "../../ui";
import { useBilling, useEntitlement } from "./useEntitlement";
import { formatGigabytes } from "./useOfferPremium";

const { free, premium } = PLAN_LIMITS;
const BENEFITS = [
  { icon: Pin, label: `${premium.pinnedChats} pinned chats`, description: `Instead of ${free.pinnedChats}` },
  {
    icon: Smile,
    label: `${premium.reactionsPerMessage} reactions on a message`,
    description: `Instead of ${free.reactionsPerMessage}`,
  },
  {
    icon: FileUp,
    label: `Files up to ${formatGigabytes(premium.fileBytes)}`,
    description: `Instead of ${formatGigabytes(free.fileBytes)}`,
  },
];

const STATUSES: Record<Subscription["status"], { name: string; dateLabel: string }> = {
  active: { name: "Active", dateLabel: "Renews on" },
  grace: { name: "Grace period", dateLabel: "Benefits end on" },
  cancelled: { name: "Cancelled", dateLabel: "Benefits end on" },
  expired: { name: "Expired", dateLabel: "Ended on" },
};

function Actions({ subscription }: Entitlement) {
  const billing = useBilling();
  const products = useQuery({ queryKey: endpointKey(listProducts), queryFn: () => billing.products() });
  const invalidates = [getEntitlement];
  const purchase = useAction((productId: string) => billing.purchase(productId), {
    invalidates,
    onSuccess: ({ isPremium }) => showToast(isPremium ? "Premium is on" : "This server isn't granting Premium."),
  });
  const restore = useAction(() => billing.restore(), {
    invalidates,
    onSuccess: ({ isPremium }) => showToast(isPremium ? "Premium restored" : "There is no subscription to restore."),
  });
  const cancel = useAction(
    async () => {
      const sure = await confirm({
        title: "Cancel Premium?",
        message: "The benefits last until the period ends. Your pins and reactions stay after that.",
        confirmLabel: "Cancel Premium",
        cancelLabel: "Keep Premium",
        destructive: true,
      });
      if (sure) await billing.cancel();
    },
    { invalidates },
  );
  const renewing = subscription?.status === "active" || subscription?.status === "grace";

  return (
    <Block>
      <Notice icon={Info} text="This server takes no payment. Its operator decides what a purchase grants." />
      {renewing ? (
        <Button label="Cancel subscription" variant="outlined" destructive onPress={cancel.mutate} />
      ) : (
        <Loaded query={products}>
          {(offers) =>
            offers.map(({ id }) => (
              <Button
                key={id}
                label={subscription?.status === "cancelled" ? "Resume subscription" : "Buy Premium"}
                busy={purchase.isPending}
                onPress={() => purchase.mutate(id)}
              />
            ))
          }
        </Loaded>
      )}
      <Button label="Restore purchase" variant="text" busy={restore.isPending} onPress={restore.mutate} />
    </Block>
  );
}

function Status({ subscription }: Entitlement) {
  const status = subscription && STATUSES[subscription.status];
  return (
    <Section title="Your subscription">
      <Row label="Status" value={status?.name ?? "Not subscribed"} />
      {status && <Row label={status.dateLabel} value={formatDate(subscription.expiresAt)} />}
    </Section>
  );
}

export function PremiumScreen() {
  return (
    <Screen title="Premium">
      <Block centered>
        <Icon icon={Star} size={40} color="accent" />
        <Text variant="name" centered>
          Higher limits
        </Text>
        <Text variant="note" color="muted" centered>
          Messaging, privacy and notification controls are always free.
        </Text>
      </Block>
      <Section title="Benefits">
        {BENEFITS.map((benefit) => (
          <Row key={benefit.label} {...benefit} />
        ))}
      </Section>
      <Loaded query={useEntitlement()}>
        {(entitlement) => (
          <>
            <Status {...entitlement} />
            <Actions {...entitlement} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
