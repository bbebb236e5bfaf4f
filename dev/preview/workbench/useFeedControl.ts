import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ControlState } from '../../feed-server/controlState';

const REFRESH_INTERVAL_MS = 30_000;

interface Command {
  method: 'GET' | 'PATCH' | 'POST';
  /** Relative to `/control/`. */
  path: string;
  body?: object;
}

export interface FeedControlProps {
  state: ControlState;
  sendCommand(command: Command): void;
}

export function useFeedControl(feedServerUrl: string) {
  const queryClient = useQueryClient();
  const queryKey = ['controlState', feedServerUrl];
  const query = useQuery({
    queryKey,
    queryFn: () =>
      requestControl(feedServerUrl, { method: 'GET', path: 'state' }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const mutation = useMutation({
    mutationFn: (command: Command) => requestControl(feedServerUrl, command),
    onSuccess: state => queryClient.setQueryData(queryKey, state),
  });
  return {
    state: query.data,
    error: mutation.error ?? query.error,
    sendCommand: mutation.mutate,
  };
}

async function requestControl(
  feedServerUrl: string,
  { method, path, body }: Command,
): Promise<ControlState> {
  const response = await fetch(`${feedServerUrl}/control/${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.error);
  }
  return result;
}
