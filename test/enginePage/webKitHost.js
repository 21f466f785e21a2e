/**
 * A GJS program that hosts the page at ARGV[0] in WebKitGTK, as react-native-webview does on iOS.
 * Each line of standard input is a message to the page, and each line of output one from it.
 */
/* global ARGV, imports, print, printerr */
imports.gi.versions.Gtk = '3.0';
imports.gi.versions.WebKit2 = '4.1';
const { Gio, GLib, Gtk, WebKit2 } = imports.gi;

const BRIDGE_SCRIPT = `window.ReactNativeWebView = {
  postMessage: (data) => window.webkit.messageHandlers.bridge.postMessage(String(data)),
};`;

/** GJS drops every callback while an incremental collection is unfinished, so each one ends with this. */
function finishGarbageCollection() {
  imports.system.gc();
}

Gtk.init(null);
const webView = new WebKit2.WebView({ is_ephemeral: true });
webView.get_settings().set_allow_file_access_from_file_urls(true);
webView.connect('web-process-terminated', (_webView, reason) => {
  printerr(`the web process terminated with reason ${reason}`);
  Gtk.main_quit();
});

const contentManager = webView.get_user_content_manager();
contentManager.connect('script-message-received::bridge', (_manager, result) => {
  print(result.get_js_value().to_string());
  finishGarbageCollection();
});
contentManager.register_script_message_handler('bridge');
contentManager.add_script(
  WebKit2.UserScript.new(
    BRIDGE_SCRIPT,
    WebKit2.UserContentInjectedFrames.TOP_FRAME,
    WebKit2.UserScriptInjectionTime.START,
    null,
    null,
  ),
);

const input = new Gio.DataInputStream({ base_stream: new Gio.UnixInputStream({ fd: 0 }) });

function forwardNextMessage() {
  input.read_line_async(GLib.PRIORITY_DEFAULT, null, (_stream, result) => {
    const [data] = input.read_line_finish_utf8(result);
    if (data === null) return Gtk.main_quit();
    const script = `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}));`;
    webView.evaluate_javascript(script, -1, null, null, null, null);
    forwardNextMessage();
    finishGarbageCollection();
  });
}

new Gtk.Window({ child: webView, default_width: 1, default_height: 1 }).show_all();
webView.load_uri(ARGV[0]);
forwardNextMessage();
Gtk.main();
