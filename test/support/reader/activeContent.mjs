import { createServer } from 'node:net';

import { listenOnLoopback } from './loopback.mjs';

/** Starts a loopback server that stands for a remote host and counts the connections made to it. */
export async function startRemoteHost() {
  const remoteHost = { connectionCount: 0 };
  const server = createServer(socket => {
    remoteHost.connectionCount += 1;
    socket.destroy();
  });
  remoteHost.url = await listenOnLoopback(server);
  return remoteHost;
}

export const BOOK_SCRIPT =
  "parent.ReactNativeWebView.postMessage(JSON.stringify({ type: 'scriptRan' }))";

export const SCRIPTED_MARKUP = `
  <script>${BOOK_SCRIPT}</script>
  <script src="book.js"></script>
  <img src="missing.bmp" alt="" onerror="${BOOK_SCRIPT}"/>
  <svg xmlns="http://www.w3.org/2000/svg" height="1" onload="${BOOK_SCRIPT}"><script>${BOOK_SCRIPT}</script></svg>`;

export function buildRemoteMarkup(url) {
  return `
    <link rel="preconnect" href="${url}"/>
    <link rel="stylesheet" href="${url}/style.css"/>
    <meta http-equiv="refresh" content="0; url=${url}"/>
    <style>@import url(${url}/import.css); p { border-image: url(${url}/border.png) }</style>
    <img src="${url}/pixel.png" alt=""/>
    <iframe src="${url}/frame"></iframe>
    <object data="${url}/object"></object>
    <audio src="${url}/audio.mp3" autoplay="autoplay"></audio>`;
}
