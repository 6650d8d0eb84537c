import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

test.each([
  ['Password required or incorrect password.', 'locked'],
  ['Load pdf failed.', 'unreadable'],
])('"%s" means that the file is %s', (message, meaning) => {
  const seen = [];
  const file = { uri: 'file:///content.pdf' };
  render(
    <PdfView
      file={file}
      page={3}
      password="guess"
      onLocked={() => seen.push('locked')}
      onUnreadable={() => seen.push('unreadable')}
    />,
  );
  const [props] = Pdf.mock.lastCall;
  props.onError(new Error(message));

  expect(props).toMatchObject({ source: { uri: file.uri }, page: 3, password: 'guess', trustAllCerts: false });
  expect(seen).toEqual([meaning]);
});
