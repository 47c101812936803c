export default [
  { name: "Photos", path: "campsites/:campsiteId/photos" },
  {
    name: "PhotoViewer",
    path: "campsites/:campsiteId/photos/:photoId",
    // A pushed screen would take a swipe to the previous photo for iOS's swipe back.
    presentation: "fullScreenModal",
  },
  {
    name: "PhotoUpload",
    path: "campsites/:campsiteId/add-photos",
    needsAccount: true,
  },
];
