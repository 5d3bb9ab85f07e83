import { spawn } from 'node:child_process';
import { once } from 'node:events';
import axios from 'axios';
import axiosRetry from 'axios-retry';

import { findFreePort, serveHtml } from './loopback.mjs';
import { ReaderHost } from './ReaderHost.mjs';
import { readReaderPage } from './readerPage.mjs';

// WebDriver cannot call back, so the page queues its messages and the host polls.
// The chapter frame lies in a closed shadow root, which only its `load` event leaves.
const BRIDGE_SCRIPT = `<script>
  window.queuedMessages = [];
  window.ReactNativeWebView = { postMessage: data => queuedMessages.push(data) };
  document.addEventListener('load', event => { window.chapterWindow = event.detail?.doc.defaultView ?? window.chapterWindow; }, true);
</script>`;

/** Drives the reader page in WebKitGTK's MiniBrowser, which needs an X display. */
export class WebKitReader extends ReaderHost {
  #driverProcess;
  #client;
  #pageUrl;

  constructor() {
    // iOS's web view dispatches the app's messages on window.
    super(data =>
      this.#executeScript(
        "window.dispatchEvent(new MessageEvent('message', { data: arguments[0] }))",
        data,
      ),
    );
  }

  async startBrowser() {
    const html = readReaderPage().replace('<head>', `<head>${BRIDGE_SCRIPT}`);
    this.#pageUrl = await serveHtml(html);

    const driverPort = await findFreePort();
    this.#driverProcess = spawn('WebKitWebDriver', [`--port=${driverPort}`], {
      env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
      stdio: 'ignore',
    });
    await once(this.#driverProcess, 'spawn');
    this.#client = axios.create({
      baseURL: `http://127.0.0.1:${driverPort}/session`,
      proxy: false,
    });
    axiosRetry(this.#client, {
      retries: 100,
      retryDelay: () => 100,
      retryCondition: error => error.code === 'ECONNREFUSED',
    });
    const { data } = await this.#client.post('', { capabilities: {} });
    this.#client.defaults.baseURL += `/${data.value.sessionId}`;
  }

  async stopBrowser() {
    try {
      await this.#client.delete('');
    } finally {
      this.#driverProcess.kill();
    }
  }

  async loadPage() {
    this.messages = [];
    await this.#client.post('/url', { url: this.#pageUrl });
    await this.waitForMessage({ type: 'ready' });
  }

  evaluateInChapter(pageFunction, argument = null) {
    return this.#executeScript(
      `const window = chapterWindow; const { document, parent } = window; return (${pageFunction})(arguments[0]);`,
      argument,
    );
  }

  async waitForNextMessage(signal) {
    signal.throwIfAborted();
    for (const data of await this.#executeScript(
      'return queuedMessages.splice(0)',
    )) {
      await this.receiveMessage(data);
    }
  }

  async #executeScript(script, ...args) {
    const { data } = await this.#client.post('/execute/sync', { script, args });
    return data.value;
  }
}
