/**
 * The screens that zoom a photo. In browsers only they use Reanimated and Gesture Handler, which
 * weigh half as much as all the other later parts, so they are a download of their own.
 */
export default {
  QueuePhoto: () => require("../screens/moderation/QueuePhotoScreen"),
  PhotoViewer: () => require("../screens/photos/PhotoViewerScreen"),
};
