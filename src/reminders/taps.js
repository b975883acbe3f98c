// A tap can come before there is a screen to open, so the last one waits here.
let waiting = null;
let open = null;

const passOn = () => {
  if (open && waiting) {
    const tap = waiting;
    waiting = null;
    open(tap);
  }
};

/** `tap` is { owner, screen, params }, where `screen` is a patient's tab. */
export const openOnTap = tap => {
  waiting = tap;
  passOn();
};

/** Returns a way to stop. */
export const watchTaps = watcher => {
  open = watcher;
  passOn();
  return () => {
    open = open === watcher ? null : open;
  };
};
