export default {
  notice: ({ openApp }) => openApp("/"),
};
