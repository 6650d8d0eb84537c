import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../../types/device';

export function PdfView({ file, page = 1, password, onLocked, onUnreadable }: PdfViewProps): ReactElement {
  return (
    <Pdf
      // On iOS a new password alone does not open the file again.
      key={password}
      source={{ uri: file.uri }}
      page={page}
      password={password}
      trustAllCerts={false}
      onError={(error) => (String(error).includes('Password required') ? onLocked() : onUnreadable())}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
