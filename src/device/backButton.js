/** On Android, React Navigation and sheets answer Back by themselves. */
export const answerBackButton = () => {};
