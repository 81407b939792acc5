import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, themedStyles } from "../theme";
import { Text } from "./Text";

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** The small upper-case heading over a card or a stretch of a list. */
export function Caption({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="caption" weight="600" color="muted" style={useStyles().caption}>
      {children}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  /** One plain line under the card. */
  footer?: string;
  /** For content other than rows: pads the card and leaves out the rules. */
  padded?: boolean;
  children: ReactNode;
}

/** An inset card whose children are ruled apart. */
export function Section({ title, footer, padded, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? <Caption>{title}</Caption> : <View style={styles.gap} />}
      <View style={[styles.card, padded && styles.padded]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && !padded && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Text variant="preview" color="muted" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

/** The gutter and spacing for fields, text and buttons that stand outside a card. */
export function Block({ centered, children }: { centered?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.block, centered && styles.centered]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  caption: {
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    textTransform: "uppercase",
    letterSpacing: 0.5,
  },
  section: { marginHorizontal: space.xl },
  gap: { height: space.xl },
  card: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  padded: { padding: space.lg, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
  block: { paddingHorizontal: space.xl, paddingTop: space.xl, gap: space.lg },
  centered: { alignItems: "center", gap: space.sm },
}));
