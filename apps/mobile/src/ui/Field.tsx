import { characterCount } from "@messenger/contract";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ComponentProps } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { TextInput, View } from "react-native";
import { radius, size, space, themedStyles, typography, useTheme } from "../theme";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface FieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter. Typing past it is allowed, so that pasted text is not cut. */
  limit?: number;
}

export function Field({ label, error, hint, limit, style, ...input }: FieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const count = limit === undefined ? 0 : characterCount(input.value ?? "");
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="note" weight="600" color="secondary" aria-hidden>
          {label}
        </Text>
        {limit !== undefined && (
          <Text variant="caption" color={count > limit ? "danger" : "muted"}>
            {count}/{limit}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        style={[styles.input, input.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
        {...input}
      />
      {error ? (
        <Text role="alert" variant="preview" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text aria-live="polite" variant="preview" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string | undefined>;
}

/** A field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...input }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.search}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.searchInput}
        {...input}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} size={18} />
      </View>
      {input.value !== "" && (
        <IconButton
          icon={X}
          iconSize={18}
          color="muted"
          label="Clear"
          onPress={() => input.onChangeText("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs + space.xxs },
  labels: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  input: {
    minHeight: 46,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 88, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger },
  search: { justifyContent: "center", marginHorizontal: space.lg, marginVertical: space.sm },
  searchInput: {
    minHeight: size.target,
    paddingStart: 40,
    paddingEnd: size.target,
    borderRadius: radius.button,
    backgroundColor: colors.raised,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  searchIcon: { position: "absolute", start: space.md, pointerEvents: "none" },
  clear: { position: "absolute", end: 0 },
}));
