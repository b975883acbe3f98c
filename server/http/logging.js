// URLs, bodies and the messages of errors can all quote a patient's data, so
// none of them is logged.

export const describeFailure = error => ({
  type: error.name,
  code: error.code,
  stack: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
});

export const logRequests = log => (req, res, next) => {
  const began = performance.now();
  res.on('finish', () =>
    log.info({
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms: Math.round(performance.now() - began),
    }),
  );
  next();
};
