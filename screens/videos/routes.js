export const VIDEO_ROUTES = [
  { name: 'Videos', path: 'videos', title: 'Videos' },
  { name: 'VideoPlayer', path: 'videos/:videoId', title: 'Recorded round' },
];
