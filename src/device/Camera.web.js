import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { readCodes } from './codeReader.web';

const BETWEEN_FRAMES_MS = 40;

// A statement's QR codes are too fine for the default 640 pixels.
const WANTED = { video: { facingMode: 'environment', width: { ideal: 1920 } } };

const PROBLEMS = { NotAllowedError: 'denied', NotFoundError: 'missing' };

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;

const stop = stream => stream?.getTracks().forEach(track => track.stop());

/** The same as on the phone; see Camera.js. */
export const Camera = ({ ref, active, torch, qrOnly, onCodes, onStatus }) => {
  const videoRef = useRef(null);
  const report = useRef();
  report.current = onCodes;
  const [torchTrack, setTorchTrack] = useState(null);

  useEffect(() => {
    if (!active) {
      return;
    }
    // Browsers offer no camera to a page that came over plain HTTP.
    if (!navigator.mediaDevices) {
      onStatus({ state: 'missing' });
      return;
    }
    const video = videoRef.current;
    let stream;
    let wanted = true;

    const run = async () => {
      onStatus({ state: 'starting' });
      stream = await navigator.mediaDevices.getUserMedia(WANTED);
      if (!wanted) {
        stop(stream);
        return;
      }
      video.srcObject = stream;
      await video.play();
      const [track] = stream.getVideoTracks();
      const hasTorch = Boolean(track.getCapabilities?.().torch);
      track.onended = fail;
      setTorchTrack(hasTorch ? track : null);
      onStatus({ state: 'ready', hasTorch });

      while (wanted && report.current) {
        const codes = await readCodes(video, qrOnly);
        if (wanted) {
          report.current(codes);
        }
        await new Promise(resolve => setTimeout(resolve, BETWEEN_FRAMES_MS));
      }
    };
    const end = () => {
      wanted = false;
      stop(stream);
    };
    const fail = ({ name }) => {
      if (wanted) {
        onStatus({ state: PROBLEMS[name] ?? 'failed' });
      }
      end();
    };

    run().catch(fail);
    return end;
  }, [active, qrOnly, onStatus]);

  useEffect(() => {
    // Refused once the track has ended, and then the torch is out anyway.
    torchTrack?.applyConstraints({ advanced: [{ torch }] }).catch(() => {});
  }, [torchTrack, torch]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const video = videoRef.current;
      const canvas = document.createElement('canvas');
      canvas.width = video.videoWidth;
      canvas.height = video.videoHeight;
      canvas.getContext('2d').drawImage(video, 0, 0);
      return { uri: canvas.toDataURL('image/jpeg', 0.95) };
    },
  }));

  return <video ref={videoRef} muted playsInline aria-hidden style={FILL} />;
};

const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
