import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";

/** A form checked by `schema`, whose `submit` runs `onSave` once and keeps the text on failure. */
export function useSavingForm({ schema, defaultValues, onSave }) {
  const { control, handleSubmit, setFocus, getValues } = useForm({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const save = useMutation({ mutationFn: (values) => onSave(values) });
  const submit = handleSubmit((values) => save.isPending || save.mutate(values));
  return { control, setFocus, getValues, save, submit };
}
