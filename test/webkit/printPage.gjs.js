/* global ARGV, imports, printerr */
// Runs under gjs, not Node. Prints one document with WebKitGTK as soon as it has loaded, as
// expo-print does on iOS. Arguments: a JSON file with { html, width, height }, and the
// path of the PDF to write.
imports.gi.versions.Gtk = '3.0';
imports.gi.versions.WebKit2 = '4.1';
const { GLib, Gtk, WebKit2 } = imports.gi;

const [documentPath, pdfPath] = ARGV;
const [, documentBytes] = GLib.file_get_contents(documentPath);
const { html, width, height } = JSON.parse(new TextDecoder().decode(documentBytes));

function createPageSetup() {
  const { POINTS } = Gtk.Unit;
  const pageSetup = new Gtk.PageSetup();
  pageSetup.set_paper_size(Gtk.PaperSize.new_custom('page', 'page', width, height, POINTS));
  for (const side of ['top', 'right', 'bottom', 'left']) {
    pageSetup[`set_${side}_margin`](0, POINTS);
  }
  return pageSetup;
}

function createPrintSettings() {
  const settings = new Gtk.PrintSettings();
  settings.set_printer('Print to File');
  settings.set('output-file-format', 'pdf');
  settings.set('output-uri', GLib.filename_to_uri(pdfPath, null));
  return settings;
}

Gtk.init(null);
// Hinting rounds glyph advances to whole pixels, which iOS does not do.
Object.assign(Gtk.Settings.get_default(), { gtk_xft_hinting: 0, gtk_xft_hintstyle: 'hintnone' });
const webView = new WebKit2.WebView();
const printOperation = new WebKit2.PrintOperation({
  web_view: webView,
  page_setup: createPageSetup(),
  print_settings: createPrintSettings(),
});
printOperation.connect('failed', (_operation, error) => {
  printerr(error.message);
  imports.system.exit(1);
});
printOperation.connect('finished', () => Gtk.main_quit());
webView.connect('load-changed', (_webView, loadEvent) => {
  if (loadEvent === WebKit2.LoadEvent.FINISHED) printOperation.print();
});
webView.load_html(html, null);
Gtk.main();
