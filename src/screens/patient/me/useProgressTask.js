import { useState } from 'react';
import { useTask } from '../../../hooks/useTask';

/** Runs `work(onProgress)` under a label. `progress` is ProgressBar's props while it reports. */
export const useProgressTask = () => {
  const [progress, setProgress] = useState(null);
  const task = useTask(
    (label, work) =>
      work(share => setProgress({ label, share })).finally(() =>
        setProgress(null),
      ),
    { inline: true },
  );
  return { ...task, progress };
};
