import {createRoot} from 'react-dom/client';

const root = createRoot(document.getElementById('root')!);
const wideWindowQuery = matchMedia(
  '(min-width: 760px) and (min-height: 500px)',
);
const isFrameAllowed = window.previewOptions?.isFrameAllowed ?? true;

if (isFrameAllowed) {
  wideWindowQuery.addEventListener('change', () => location.reload());
}

if (isFrameAllowed && wideWindowQuery.matches) {
  // The frame loads this page again, in a window that modals and `Dimensions` see as a phone's.
  root.render(
    <div className="desktop">
      <iframe title="Phone" src={location.href} />
      <aside id="control-panel" />
    </div>,
  );
} else {
  const [{PreviewApp}, {createPreviewServices}] = await Promise.all([
    import('./PreviewApp'),
    import('./previewServices'),
    // A phone has its fonts before the first layout.
    ...[...document.fonts].map(font => font.load()),
  ]);
  window.previewServices = createPreviewServices(window.previewOptions);
  // A link launches the app once; a reload is an ordinary launch.
  window.parent.history.replaceState(null, '', '/');
  history.replaceState(null, '', '/');
  root.render(<PreviewApp services={window.previewServices} />);
}
