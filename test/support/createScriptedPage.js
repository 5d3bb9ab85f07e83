const PUBLICATION = {
  isFixedLayout: false,
  isRightToLeft: false,
  language: 'en',
  pageRange: { firstLabel: '1', lastLabel: '40' },
  contents: [
    { id: 0, label: 'Chapter 1', href: 'one.xhtml', depth: 0, progress: 0 },
    { id: 1, label: 'Chapter 2', href: 'two.xhtml', depth: 0, progress: 0.5 },
  ],
};

export function buildPagePosition(fields) {
  return {
    locator: 'epubcfi(/6/2!/4/2)',
    progress: 0,
    chapterId: 0,
    chapterLabel: 'Chapter 1',
    minutesLeft: 6,
    pageLabel: '1',
    excerpt: 'Every ballot is counted',
    hasPreviousChapter: false,
    hasNextChapter: true,
    needsSwipeGesture: false,
    ...fields,
  };
}

/**
 * A stand-in for the web view page in Jest. It opens any book, records the
 * app's commands and sends what the test tells it to.
 */
export function createScriptedPage({
  publication,
  firstMessage = { type: 'ready' },
} = {}) {
  const commands = [];
  let postToApp = null;

  function sendMessage(message) {
    postToApp(JSON.stringify(message));
  }

  function sendPosition(reason, fields) {
    const position = buildPagePosition(fields);
    sendMessage({ type: 'positionChanged', reason, position });
  }

  function receiveCommand(data) {
    const command = JSON.parse(data);
    commands.push(command);
    if (command.type === 'openBook') {
      sendMessage({ type: 'bookOpened', ...PUBLICATION, ...publication });
      sendPosition('open');
    }
  }

  function loadPage(postMessage) {
    postToApp = postMessage;
    sendMessage(firstMessage);
    return receiveCommand;
  }

  return {
    loadPage,
    sendMessage,
    sendPosition,
    listCommands: type => commands.filter(command => command.type === type),
  };
}
