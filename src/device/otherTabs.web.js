/** What one tab passes to `tell` reaches `onNews` in every other, until they `leave`. */
export const joinOtherTabs = onNews => {
  const channel = new BroadcastChannel('notebook');
  channel.onmessage = ({ data }) => onNews(data);
  return {
    tell: news => channel.postMessage(news),
    leave: () => channel.close(),
  };
};
