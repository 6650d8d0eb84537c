import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { inBackground } from '../../services/faults';
import { useApp, useWorkspace } from '../../stores/context';
import { changedFields } from '../../utils/values';
import { UNSEEN } from '../data/reads';

/** The token draws the tiles, so it is renewed as soon as the server's word on this user differs. */
export function useFreshUser(): void {
  const { api, device } = useApp();
  const { user } = useWorkspace();
  const { data: me } = useQuery({ queryKey: ['accounts', 'me'], queryFn: api.me.get, meta: UNSEEN });

  useEffect(() => {
    const differs = me && Object.keys(changedFields(user.getState(), me)).length > 0;
    if (differs) inBackground(device, 'unexpected', api.auth.refresh());
  }, [api, device, me, user]);
}
