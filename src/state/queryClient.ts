import { QueryClient } from "@tanstack/react-query";

// A failure is told at once: someone waiting in the street is better served than by quiet retries.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: "always", refetchOnWindowFocus: false } },
});
