import sharp from 'sharp';

// Each picture is seen once, so a cache would only hold memory.
sharp.cache(false);
// Only these decoders ever see a user's bytes. HEIF is read just far enough to name it.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif'].map(format => `VipsForeignLoad${format}Buffer`),
});

export {sharp};
