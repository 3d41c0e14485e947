import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  askNotificationPermission,
  getNotificationPermission,
} from '../../services/alerts/notifications';

const queryKey = ['notification-permission'];

/** Read again whenever the user comes back, as from the system's settings. */
export function useNotificationPermission() {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey, queryFn: getNotificationPermission, staleTime: 0 });
  const asking = useMutation({
    mutationFn: askNotificationPermission,
    onSuccess: (answer) => queryClient.setQueryData(queryKey, answer),
  });
  return { permission: data, ask: (callbacks) => asking.mutate(undefined, callbacks) };
}
