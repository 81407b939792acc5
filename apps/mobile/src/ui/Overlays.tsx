import { Fragment } from "react";
import { View } from "react-native";
import { Snackbar } from "react-native-paper";
import { radius, size, space, themedStyles } from "../theme";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { closeMenu, usePrompts, type Menu, type MenuItem } from "./prompts";
import { ChoiceRow, Row } from "./Row";
import { Divider } from "./Section";
import { Sheet } from "./Sheet";
import { hideToast, showError, useToast } from "./toast";

const TOAST_MS = 5000;

/** Draws what `showMenu`, `confirm` and `showToast` ask for. */
export function Overlays() {
  const styles = useStyles();
  const { menu, question } = usePrompts();
  const { toast } = useToast();
  return (
    <>
      {menu && <MenuSheet key={`menu-${menu.id}`} {...menu} />}
      {question && (
        <Dialog title={question.title} message={question.message} onClose={() => question.answer(false)}>
          <Button
            label={question.confirmLabel}
            destructive={question.destructive}
            onPress={() => question.answer(true)}
          />
          {question.cancelLabel !== null && (
            <Button variant="text" label={question.cancelLabel ?? "Cancel"} onPress={() => question.answer(false)} />
          )}
        </Dialog>
      )}
      {toast && (
        <Snackbar
          key={`toast-${toast.id}`}
          visible
          role="alert"
          duration={TOAST_MS}
          action={toast.action}
          onDismiss={hideToast}
          wrapperStyle={styles.toastPlace}
          style={styles.toast}
        >
          {toast.text}
        </Snackbar>
      )}
    </>
  );
}

async function choose(item: MenuItem) {
  closeMenu();
  try {
    await item.onPress();
  } catch (error) {
    showError(error);
  }
}

function MenuSheet({ title, header, items }: Menu) {
  const styles = useStyles();
  return (
    <Sheet title={title} onClose={closeMenu}>
      {header}
      {items.map((item) => {
        if (!item) return null;
        const { label, icon, description, selected } = item;
        const row = { label, icon, description, onPress: () => void choose(item) };
        return (
          <Fragment key={label}>
            {item.separated && (
              <View style={styles.rule}>
                <Divider />
              </View>
            )}
            {selected === undefined ? (
              <Row {...row} chevron={false} tone={item.destructive ? "danger" : undefined} />
            ) : (
              <ChoiceRow {...row} selected={selected} />
            )}
          </Fragment>
        );
      })}
    </Sheet>
  );
}

const useStyles = themedStyles(() => ({
  rule: { paddingVertical: space.xs },
  // Clear of the composer and of a screen's footer.
  toastPlace: { bottom: 72, maxWidth: size.column, alignSelf: "center" },
  toast: { marginHorizontal: space.lg, borderRadius: radius.button },
}));
