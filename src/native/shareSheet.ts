import Share, {type ShareOptions} from 'react-native-share';
import type {ShareOutcome, ShareSheet} from '@interfaces/services';

// Hermes has these globals, but React Native's types omit them.
declare function btoa(bytes: string): string;
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

function encodeBase64(text: string): string {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

async function openSheet(options: ShareOptions): Promise<ShareOutcome> {
  const {success} = await Share.open({...options, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
}

export const shareSheet: ShareSheet = {
  share({message, imageUri}): Promise<ShareOutcome> {
    return openSheet(
      imageUri ? {message, url: imageUri, type: 'image/png'} : {message},
    );
  },

  shareCsv({baseName, text}): Promise<ShareOutcome> {
    return openSheet({
      // Unlike `filename`, `filenames` includes the extension on both platforms.
      urls: [`data:text/csv;base64,${encodeBase64(text)}`],
      filenames: [`${baseName}.csv`],
      type: 'text/csv',
      useInternalStorage: true,
    });
  },
};
