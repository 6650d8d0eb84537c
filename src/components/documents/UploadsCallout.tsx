import { countOf } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUploads } from '../../hooks/data/uploads';
import { Callout } from '../feedback';

export function UploadsCallout(): ReactElement | null {
  const navigation = useNavigation();
  const uploads = useUploads();
  const failed = uploads.filter(({ problem }) => problem).length;
  if (uploads.length === 0) return null;

  return (
    <Callout
      kind={failed ? 'error' : 'warning'}
      icon="cloud-upload"
      message={failed ? `${countOf(failed, 'upload')} failed` : `${countOf(uploads.length, 'file')} waiting to upload`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Uploads') }}
    />
  );
}
