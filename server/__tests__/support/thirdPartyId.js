/** Goes through the local ID provider as a browser would, and gives the return link. */
export const visitIdService = async (url, form) => {
  const cookies = new Map();
  let next = new URL(url);
  while (!next.href.includes('/signed-in')) {
    const isForm = next.pathname.includes('/sign-in/');
    const reply = await fetch(next, {
      redirect: 'manual',
      headers: { Cookie: [...cookies.values()].join('; ') },
      ...(isForm && { method: 'POST', body: new URLSearchParams(form) }),
    });
    for (const cookie of reply.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    }
    if (!reply.headers.has('Location')) {
      throw new Error(`${next.pathname}: ${await reply.text()}`);
    }
    next = new URL(reply.headers.get('Location'), next);
  }
  return next;
};

/** The { code, secret } that finish a flow whose purpose is 'sign-in' or 'link'. */
export const confirmedFlow = async (call, purpose, name) => {
  const { body } = await call('POST', `/api/id/${purpose}/start`, {
    returnTo: 'app',
  });
  const link = await visitIdService(body.url, { name });
  return { code: link.searchParams.get('code'), secret: body.secret };
};
