import { zodResolver } from "@hookform/resolvers/zod";
import { descriptionSchema, LIMITS, titleSchema, type ChatType } from "@messenger/contract";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { FormField } from "../../ui";
import { wordsFor } from "./wording";

const detailsSchema = z.object({ title: titleSchema, description: descriptionSchema });
export type Details = z.infer<typeof detailsSchema>;

export const useDetailsForm = (defaultValues: Details) =>
  useForm({ resolver: zodResolver(detailsSchema), defaultValues });

interface DetailsFieldsProps {
  form: ReturnType<typeof useDetailsForm>;
  type: ChatType;
  onSubmit: () => void;
}

export function DetailsFields({ form, type, onSubmit }: DetailsFieldsProps) {
  return (
    <>
      <FormField
        control={form.control}
        name="title"
        label={`${wordsFor(type).title} name`}
        onSubmitEditing={onSubmit}
      />
      <FormField
        control={form.control}
        name="description"
        label="Description"
        hint="Optional"
        multiline
        limit={LIMITS.descriptionLength}
      />
    </>
  );
}
