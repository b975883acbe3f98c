import { sizeToSend } from '../../rules/prescription';

export const choosePhotos = most =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = most > 1;
    input.onchange = input.oncancel = () =>
      resolve([...input.files].map(file => URL.createObjectURL(file)));
    input.click();
  });

export const toJpeg = async (source, quality) => {
  const picture = Object.assign(new Image(), { src: source });
  await picture.decode();
  const { width, height } = sizeToSend(picture);
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const pen = canvas.getContext('2d');
  // JPEG would turn a transparent ground black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, width, height);
  const uri = canvas.toDataURL('image/jpeg', quality);
  return { uri, bytes: (uri.length * 3) / 4 };
};
