import { Refusal, type Endpoint, type EndpointInput, type EndpointResponse } from "@messenger/contract";
import { QueryClient, useMutation, useQuery, useQueryClient, type UseQueryOptions } from "@tanstack/react-query";
import { showError } from "../ui/toast";
import { useAccount } from "./context";

/** One for each signed-in account, so that nothing fetched outlives its session. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once with a clear error, and is tried again when the connection returns.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && error instanceof Refusal && error.code === "internal",
      },
      mutations: { networkMode: "always" },
    },
  });

/** Start a custom query's key with this, and `invalidates` reaches it too. */
export const endpointKey = ({ method, path }: Endpoint) => [method, path];

/** `useApiQuery(listSessions, {})`, `useApiQuery(getInvite, { params: { chatId } }, { enabled })`. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: Omit<UseQueryOptions<EndpointResponse<E>>, "queryKey" | "queryFn">,
) {
  // TypeScript cannot resolve the optional argument for an endpoint that is still generic.
  const api = useAccount().api as (endpoint: Endpoint, input: unknown) => Promise<EndpointResponse<E>>;
  return useQuery({ queryKey: [...endpointKey(endpoint), input], queryFn: () => api(endpoint, input), ...options });
}

interface ActionOptions<Input, Result> {
  /** Endpoints whose queries are fetched again afterwards. */
  invalidates?: Endpoint[];
  onSuccess?: (result: Result, input: Input) => unknown;
  /** By default a failure is shown as a toast. */
  onError?: (error: Error, input: Input) => unknown;
}

/** Something that the user sets off: `const save = useAction(() => api(…))`, then `save.mutate()` and `save.isPending`. */
export function useAction<Input = void, Result = unknown>(
  run: (input: Input) => Promise<Result>,
  { invalidates = [], onSuccess, onError = showError }: ActionOptions<Input, Result> = {},
) {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: run,
    onError,
    async onSuccess(result, input) {
      await Promise.all(invalidates.map((endpoint) => queries.invalidateQueries({ queryKey: endpointKey(endpoint) })));
      await onSuccess?.(result, input);
    },
  });
}
