import sharp from 'sharp';

export function drawPhoto({ width = 64, height = 48, colour = '#d9a066' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

export function photoForm(bytes, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'pet.jpg');
  return form;
}

/** Uploads a photo that must be accepted, and returns its key. */
export async function uploadPhoto(member, bytes) {
  const { status, body } = await member.post('/media', photoForm(bytes ?? (await drawPhoto())));
  if (status !== 201) throw new Error(`POST /media: ${status} ${JSON.stringify(body)}`);
  return body.key;
}

/** Presses a button that opens the photo library, and chooses these files. */
export async function choosePhotos(page, buttonName, buffers) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `pet-${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
