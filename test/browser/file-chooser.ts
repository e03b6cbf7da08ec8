/** Presses `button` and answers the file chooser that it opens with `files`. */
export async function chooseFiles(button, files) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}
