import {accentedTerm} from './terms';
import {hasAccents, phrasesOf, type Word} from './words';

/**
 * Each entry has names, and what makes one of them something that whoever asks for the bare name is
 * not after: a keyboard, `bàn phím`, is no table, and `quạt tản nhiệt` cools no room. Counting cannot
 * tell, since a catalogue may hold more keyboards than tables. Raise `TERMS_EDITION` with any change.
 */
const LEXICON = `
  ấm: áp, chân;
  áo: mưa, phao, gối, trùm, ghế, vali, điều hòa;
  áo dài: tay;
  ba: lô, chỉ, khía, lỗ;
  bàn: phím, chải, chãi, là, ủi, di, tính, cờ, cào, chà, cạo, đạp, lăn, nạo, xoay, tay, cắt, chân,
    ren;
  bảng: mạch, phấn mắt, màu mắt, điều khiển, giá, phi;
  băng keo: thể thao, y tế, cá nhân;
  bánh: xe, răng, đà, xà phòng, thưởng, lái;
  bát: quái;
  bếp: hơ, xông;
  bỉm, tã, tả: người lớn, người già;
  bình: xịt, sữa, ắc quy, xăng, nóng lạnh, chữa cháy, đun, tràng, phun, rửa, gas;
  bình nước: nóng lạnh;
  bơ: hạt mỡ, ngăn ngừa, dưỡng;
  bóng: đèn, led, giặt, bay, tuýp, điện, halogen, sưởi, kính, bán dẫn;
  bông: tai, tẩy trang;
  bóng đèn: xi nhan, lùi, xe máy, ô tô;
  bóp: viết, bút, tay;
  búa: đồ chơi, lắp ráp, hỗ trợ;
  bút, viết: kẻ, chì kẻ, thử, cảm ứng, trình chiếu, thuyết trình, chiếu, laser, vệ sinh, sơn, hàn,
    đo;
  bút chì: kẻ;
  cá: nhảy, sấu, tính, nhựa, gỗ;
  cà: phê, vạt, ri, mên;
  cà phê: tẩy da, tẩy tế;
  cam: kết, hành trình;
  cân: bằng;
  cặp: đôi, nhiệt, tóc, lồng;
  cát: tường;
  cây: rửa, đánh, xốp, lăn, lau, thông cống, thông tắc, thông thơm, massage, mát xa, gãi, cọ, chà,
    gạt, búa, móc, keo, giữ, lấy, nặn, kẹp, treo, phơi, bút, viết, nước, máy tính;
  chậu: gội đầu, xông;
  chỉ: một, nha khoa, còn, từ, số, cần, với;
  chiếu: sáng, hậu, nghỉ;
  chổi: than, gạt, đánh, cạnh, chính, bên, robot, quét robot, quét cạnh, trang điểm,
    ô tô, xe hơi, xe máy, rửa xe, vệ sinh sên, quét sơn, quét dầu;
  chuột: hamster, túi, nhồi bông, đồ chơi;
  cốc, ly: sạc, hợp, thả, tẩy, bồn cầu, nguyệt san, hút, hứng, lọc, giác hơi;
  cũi: ngón;
  dao: cạo, rọc, dọc, khắc, tỉa, cắt giấy, rọc giấy, mổ, lam, trổ, phay, tiện cnc;
  dầu: gội, xả, gió, nhớt, cù là, nóng, xoa, tẩy;
  đàn: ông, hồi, bà, hương;
  đất: sét, nặn;
  đệm, nệm: ngồi, lót, ghế, massage, tai, yên, gót, chân, vai, mút, bọc, bảo vệ, giảm, kê, tựa;
  đèn: flash, pha, xi nhan, hậu, báo, khò, xe, bắt muỗi;
  đĩa, dĩa: cưa, trắng dvd, trắng cd, karaoke, nintendo, xbox, lò, game, chơi, cd, dvd, vcd, than,
    nhạc, phim, cắt, mài, phanh, thắng, xoay, bay, ps, trò chơi, cứng, nhám, lưỡi, xích, petri, hút mỡ;
  đồng hồ: đo, vạn năng, áp suất, nước, điện áp, công tơ, bấm giờ, hẹn giờ, thi đấu;
  đũa: thần, phép;
  đường: ống, ray, viền, đua, dây;
  ga: mini, lon;
  gạo: lứt sấy;
  ghế: gội đầu, hơi, rung, nhún, xông, bô, ăn, tập ngồi, xe máy, ô tô;
  giấy: dán, nhám, bạc, nến, thơm, lót, thấm;
  giày: trượt, patin;
  giày đá: bóng, banh, cầu;
  giường: gội đầu, vali;
  gối: massage, mát xa, sườn, đỡ;
  gương: gù, chiếu hậu, cầu lồi, xe, xe máy, ô tô;
  hạt: nêm, giống, mạng, nhựa, hút, khử, cườm, xốp;
  hoa: tai, quả, sen tắm, tiêu, hồi, văn, đan, tuyết;
  kem: đánh, tẩy, ủ, rửa, lau;
  kẽm: nhung, cành;
  kéo: dài, khóa, giãn, tay;
  keo: tản nhiệt, xịt tóc, vuốt, ong, dưỡng;
  khăn: giấy, ướt, khô, trải, lau, nén;
  khăn giấy: ướt;
  khăn mặt: khô, nén, dùng 1 lần, dùng một lần;
  khóa: học, kéo, tủ lạnh, bướm, cài, đồng hồ, nhựa;
  kim: cương, loại, tuyến, chi, đồng, từ điển;
  kìm, kềm, kiềm: bóp tay, bóp tập, tập tay, chích;
  kính, kiếng: cường, lọc, lúp, phóng, hiển vi, thiên văn, thực tế, ốp, bộ ốp, chiếu hậu, chắn,
    áp tròng, hàn, bảo vệ, dán, camera, màn hình, phi, uv, nd, cpl, vr, 3d, hậu, gù, xe, giọt bắn,
    mũ bảo hiểm, nón bảo hiểm, ngắm, filter, gắn, mũ, nón;
  lắc: vòng;
  lens: hood, cap, guards;
  lều: xông, bóng;
  lịch: lãm, sự, sử;
  lò: xo;
  loa: che, kèn;
  màn: hình, chiếu, bọc, cảm ứng;
  mặt nạ: hóa trang, phòng độc, hàn, lặn, halloween, trung thu;
  máy bơm: bóng;
  máy cắt: lông xù;
  máy ép: tóc, plastic, nhiệt;
  máy hàn: miệng, túi;
  máy sấy: giày, đũa, khử khuẩn;
  máy tính: bảng, cầm tay, bỏ túi, học sinh, tiền;
  mì: chính;
  micro: usb, sd, sim, hdmi;
  móc: khóa, chìa, len;
  mũ, nón: bảo hiểm, bảo hộ, bảo vệ, tắm gội, gội, chụp, loa, bao tay, trùm, bơi;
  muối: tắm, ngâm, rửa, thảo dược, chườm, epsom;
  nhang: muỗi;
  nồi: chiên, xe, xông, hơi;
  nước: hoa, tẩy, giặt, xả, rửa, lau, súc, mắm, tương, ngâm, làm, tắm, nhỏ, xịt, dưỡng, chấm,
    vệ sinh, cân bằng, muối, sơn, thông, màu;
  nước hoa: hồng, quả, vùng kín, ô tô, xe hơi;
  nước tẩy: trang;
  ổ: cứng, đĩa, bi;
  ô, dù: tô, mai, cửa, nhớ, lưới;
  phấn: rôm, viết, diệt, chơi, hoa, may, không bụi;
  phao: chơi, câu, cơ, điện, lọc, xăng;
  pin: dự phòng;
  quần: áo, vợt, bỉm, tã;
  quạt: tản, fan, case, cpu, led, chip, sò, tản nhiệt, hút, thông gió, điện thoại, máy tính, thổi;
  rượu: xoa bóp;
  sơn: móng, gel, thạch, tra, tùng;
  sữa: tắm, rửa, dưỡng, chống, tẩy, gội, chua, ong chúa, giặt;
  súng: bắn keo, bắn ghim, bắn đinh, thông, massage, phun;
  tạ: chì;
  tai: nghe;
  tăm: bông, nước, chỉ;
  táo: bón;
  tất: cả, tay;
  tẩy, gôm: giày, giữ nếp, tế bào, da, mốc, trắng, cặn, bồn, dầu, rỉ, lồng, lông, trang, nốt, ố,
    xịt, vuốt, rửa, vết, keo, sơn, nhà, quần áo, đa năng;
  thạch: cao, anh;
  thảm: taplo, massage, nhạc, chơi, cỏ, điện, xốp;
  thang: thuốc, tiềm, máy, dắt, thảo;
  thuốc: diệt, nhuộm, duỗi, uốn, tẩy, đuổi;
  thước: lái;
  tivi, tv: box;
  tô: màu, vít, tượng, chữ;
  trà, chè: sữa, khúc, dưỡng nhan, đậu, bưởi;
  tranh: ghép, kích thích, tập tô, cát, xếp hình;
  trứng: rung, khủng long, đồ chơi, hatchimal, hatchimals, artemia;
  tủ: lạnh, đông, mát, sấy, điện, chống ẩm, chăm sóc, hấp, nấu, khử trùng;
  túi: rác, zip, thơm, giấy, bóng, nilon, ni lông, bọc, chiết, hút, lọc, chườm, sưởi, giặt, ngủ,
    trữ, mù, gói hàng, niêm phong, khí;
  usb: wifi, bluetooth, thu, phát, sound, hub, otg, đèn, led, 3g, 4g, type;
  váy, đầm: chống nắng;
  vòng: bi, đệm, đeo chống, lắc, chuyển, cao su, ron, hãm;
  vợt: muỗi, bắt, vớt, cá, điện;
  xe: đẩy, tập đi, chòi, lắc, cẩu, đạp tập;
  xe đạp: tập;
  yến: mạch`;

/** Nor is `sữa tắm` for a dog what someone who asks only for `sữa tắm` is after. */
const FOR_PETS = phrasesOf('cho chó, cho mèo, chó mèo, thú cưng');
const PETS = phrasesOf('chó, mèo');

/** The longer a sign, the more words may part it from the name: "Dao mini rọc giấy". */
function widestGapFor(sign: Word[]): number {
  return [0, 3][sign.length - 1] ?? Infinity;
}

const entriesBySyllable = new Map<string | undefined, {name: Word[]; signs: Word[][]}[]>();
for (const entry of LEXICON.split(';')) {
  const [names = [], signs = []] = entry.split(':').map(phrasesOf);
  for (const name of names) {
    const key = name[0]?.plain;
    entriesBySyllable.set(key, [...(entriesBySyllable.get(key) ?? []), {name, signs}]);
  }
}

/** Whether these words name something other than their first `length` do alone. */
export function namesOtherThing(words: Word[], length: number): boolean {
  // Among accented words a bare one is meant so: "Kem tay" is not `kem tẩy`.
  const isAccented = words.some(hasAccents);
  const says = (at: number, phrase: Word[]): boolean =>
    phrase.every((word, on) => {
      const said = words[at + on];
      return (
        said?.plain === word.plain && (!isAccented || accentedTerm(said) === accentedTerm(word))
      );
    });
  const saysWithin = (from: number, gap: number, phrase: Word[]): boolean =>
    words.some((_, at) => at >= from && at <= from + gap && says(at, phrase));
  const isSign = (sign: Word[]): boolean => saysWithin(length, widestGapFor(sign), sign);

  return (
    (entriesBySyllable.get(words[0]?.plain) ?? []).some(
      ({name, signs}) => name.length === length && says(0, name) && signs.some(isSign),
    ) ||
    PETS.some(pet => says(1, pet)) ||
    FOR_PETS.some(sign => saysWithin(1, Infinity, sign))
  );
}
