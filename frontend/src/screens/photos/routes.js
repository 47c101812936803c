export default [
  { name: "Photos", path: "campsites/:campsiteId/photos", load: () => import("./PhotosScreen") },
  {
    name: "PhotoViewer",
    path: "campsites/:campsiteId/photos/:photoId",
    load: () => import("./PhotoViewerScreen"),
    // A pushed screen would take a swipe to the previous photo for iOS's swipe back.
    presentation: "fullScreenModal",
  },
  {
    name: "PhotoUpload",
    path: "campsites/:campsiteId/add-photos",
    load: () => import("./PhotoUploadScreen"),
    needsAccount: true,
  },
];
