/** Android's date and time dialogs, below the library's own JavaScript. */
exports.openDialog = jest.fn();

exports.moduleFor = (mode) => ({
  __esModule: true,
  default: { open: (options) => exports.openDialog(mode, options) },
});
