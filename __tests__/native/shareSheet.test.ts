import Share from 'react-native-share';
import {shareSheet} from '@native/shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const message = 'What if? https://links.invalid/share?src=share&medium=card';

beforeEach(() => {
  Share.open.mockResolvedValue({success: true});
});

test('passes the PNG and the message to the sheet', async () => {
  const outcome = await shareSheet.share({
    message,
    imageUri: 'file:///cache/card.png',
  });

  expect(outcome).toBe('shared');
  expect(Share.open).toHaveBeenLastCalledWith({
    message,
    url: 'file:///cache/card.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('a link alone has no file or MIME type', async () => {
  await shareSheet.share({message});

  expect(Share.open).toHaveBeenLastCalledWith({message, failOnCancel: false});
});

test('a dismissed sheet is not an error', async () => {
  Share.open.mockResolvedValue({success: false, dismissedAction: true});

  expect(await shareSheet.share({message})).toBe('cancelled');
});

test('passes a CSV as a named UTF-8 file in internal storage', async () => {
  const text = 'Inversión,€\r\n1000,−5';

  await shareSheet.shareCsv({baseName: 'purchases', text});

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: [`data:text/csv;base64,${Buffer.from(text).toString('base64')}`],
    filenames: ['purchases.csv'],
    type: 'text/csv',
    useInternalStorage: true,
    failOnCancel: false,
  });
});
