import type {ReactElement} from 'react';
import {createPortal} from 'react-dom';
import App from '../../App';
import type {ControllableServices} from '../fakes/fakeServices';
import {SamplePricesLabel} from '../SamplePricesLabel';
import {ControlPanel} from './ControlPanel';
import {ShareDialog} from './ShareDialog';

export function PreviewApp({
  services,
}: {
  services: ControllableServices;
}): ReactElement {
  // Exists only when this window is the phone frame of a wide window.
  const panelContainer = window.parent.document.getElementById('control-panel');
  return (
    <>
      <App services={services} />
      {!window.previewOptions?.isSampleLabelHidden && (
        <SamplePricesLabel apiBaseUrl={services.apiBaseUrl} />
      )}
      <ShareDialog shareSheet={services.shareSheet} />
      {panelContainer &&
        createPortal(<ControlPanel services={services} />, panelContainer)}
    </>
  );
}
