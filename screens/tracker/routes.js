export const TRACKER_ROUTES = [
  { name: 'PersonProfile', path: 'people/:personId', title: 'Profile' },
  { name: 'Compare', path: 'people/:personId/compare/:otherPersonId?', title: 'Compare' },
  { name: 'RecordRequest', path: 'record-request', title: 'Your record' },
  { name: 'RecordRequestReview', path: 'record-requests', title: 'Record requests' },
  { name: 'RecordDecision', path: 'record-requests/:requestId', title: 'Review request' },
];
