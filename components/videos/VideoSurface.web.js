import { EMBED_ATTRIBUTES } from '../../domain/videos/playerPage.js';

const FILL_STYLE = { width: '100%', height: '100%', border: 0 };

export default function VideoSurface({ address: { provider, playerUrl }, title, onError }) {
  if (provider !== 'File') {
    return <iframe src={playerUrl} title={title} style={FILL_STYLE} {...EMBED_ATTRIBUTES} />;
  }
  return (
    <video
      controls
      playsInline
      preload="metadata"
      src={playerUrl}
      aria-label={title}
      onError={onError}
      style={FILL_STYLE}
    />
  );
}
