export const TRACKER_ROUTES = [
  { name: 'PersonProfile', path: 'people/:personId', title: 'Profile' },
  { name: 'Compare', path: 'people/:personId/compare/:otherPersonId?', title: 'Compare' },
  { name: 'RecordRequest', path: 'record-request', title: 'Correct or remove a record' },
  { name: 'RecordRequestReview', path: 'record-requests', title: 'Record requests' },
];
