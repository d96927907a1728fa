import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext";
import { refreshScreens } from "../services/screenCache";

/** A change, `call(api, input)`, that screens, groups and schedules may all feel. */
export function useScreensMutation(call, options) {
  const { api } = useServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input) => call(api, input),
    onSettled() {
      refreshScreens(client);
    },
    ...options,
  });
}
