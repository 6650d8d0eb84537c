import type { ExportKind, ImportKind, SheetFormat } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import { useHandOver } from '../../hooks/useHandOver';
import { useApp } from '../../stores/context';
import type { ExportFilter } from '../../types/api';
import type { DeviceFile } from '../../types/device';
import type { Action } from '../../types/ui';
import { useMenu } from '../sheets';

const EXPORT_LABELS: Record<ExportKind, string> = {
  people: 'Export people',
  providers: 'Export providers',
  cases: 'Export cases',
  bookings: 'Export for the provider',
  leave: 'Export leave for payroll',
  insurance: 'Export insurance usage',
};

interface SpreadsheetActions {
  importing(kind: ImportKind): Action;
  exporting(kind: ExportKind, filter?: ExportFilter): Action;
  template(kind: ImportKind): Action;
}

export function useSpreadsheets(): SpreadsheetActions {
  const navigation = useNavigation();
  const { records } = useApp();
  const [showMenu, handOver] = [useMenu(), useHandOver()];

  function inEitherFormat(label: string, download: (format: SheetFormat) => Promise<DeviceFile>): Action {
    const formats: Action[] = [
      { label: 'Excel workbook', icon: 'grid-outline', onPress: () => handOver(download('xlsx')) },
      { label: 'CSV', icon: 'document-text-outline', onPress: () => handOver(download('csv')) },
    ];
    return { label, icon: 'download-outline', onPress: () => showMenu(label, formats) };
  }

  return {
    importing: (kind) => ({
      label: `Import ${kind}`,
      icon: 'cloud-upload-outline',
      onPress: () => navigation.navigate('Import', { kind }),
    }),
    exporting: (kind, filter = {}) =>
      inEitherFormat(EXPORT_LABELS[kind], (format) => records.exportFile(kind, format, filter)),
    template: (kind) => inEitherFormat('Get the template', (format) => records.template(kind, format)),
  };
}
