import { useController } from "react-hook-form";
import TextField from "./TextField";

/** A TextField bound to react-hook-form. `invalidMessage` shows when its schema refuses it. */
export default function FormField({ control, name, invalidMessage, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? invalidMessage : undefined}
      {...props}
    />
  );
}
