import {type ReactElement, useEffect, useState} from 'react';
import type {CsvFile, ShareContent} from '@interfaces/services';
import type {FakeShareSheet, SharedItem} from '../fakes/fakeShareSheet';

function SharedMessage({message, imageUri}: ShareContent): ReactElement {
  const link = message?.match(/http\S+$/)?.[0];
  return (
    <>
      {imageUri && <img src={imageUri} alt="Shared image" />}
      <p>{message}</p>
      {link && (
        <p>
          <a href={link} target="_top">
            Open the link
          </a>
        </p>
      )}
    </>
  );
}

function SharedCsv({baseName, text}: CsvFile): ReactElement {
  const fileName = `${baseName}.csv`;
  return (
    <>
      <a href={`data:text/csv,${encodeURIComponent(text)}`} download={fileName}>
        {fileName}
      </a>
      <pre>{text}</pre>
    </>
  );
}

/** Shows what a phone would hand to the system share sheet. */
export function ShareDialog({
  shareSheet,
}: {
  shareSheet: FakeShareSheet;
}): ReactElement | null {
  const [item, setItem] = useState<SharedItem | null>(null);
  useEffect(() => shareSheet.subscribe(setItem), [shareSheet]);

  if (!item) {
    return null;
  }
  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      className="share-dialog"
      aria-label="Share sheet"
      onClose={() => setItem(null)}>
      {'baseName' in item ? (
        <SharedCsv {...item} />
      ) : (
        <SharedMessage {...item} />
      )}
      <form method="dialog">
        <button>Close share sheet</button>
      </form>
    </dialog>
  );
}
