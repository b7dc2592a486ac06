/** The catalogue is in Vietnamese, so the commonest English names of goods are translated. */
const GOODS = `
  t-shirt=áo thun, tshirt=áo thun, shirt=áo, jacket=áo khoác, coat=áo khoác, sweater=áo len, jeans=quần jean,
  trousers=quần, pants=quần, shorts=quần short, dress=váy, skirt=chân váy, sock=tất, hat=mũ, scarf=khăn,
  clothes=quần áo, running shoe=giày chạy bộ, hiking boot=giày leo núi, shoe=giày, sandal=dép, slipper=dép,
  backpack=balo, handbag=túi xách, bag=túi, wallet=ví, belt=thắt lưng, watch=đồng hồ, clock=đồng hồ,
  glasses=kính, umbrella=ô, helmet=mũ bảo hiểm, teapot=ấm trà, cup=chén, mug=cốc, bowl=bát, plate=đĩa,
  chopstick=đũa, knife=dao, vase=bình, basket=giỏ, rice cooker=nồi cơm điện, frying pan=chảo,
  kettle=ấm siêu tốc, blender=máy xay, fridge=tủ lạnh, washing machine=máy giặt, fan=quạt, lamp=đèn,
  lantern=đèn lồng, bulb=bóng đèn, torch=đèn pin, flashlight=đèn pin, candle=nến, chair=ghế, table=bàn,
  mirror=gương, pillow=gối, blanket=chăn, towel=khăn, broom=chổi, painting=tranh, coffee=cà phê, tea=trà,
  honey=mật ong, rice=gạo, chocolate=sô cô la, candy=kẹo, cookie=bánh quy, peanut=đậu phộng, mango=xoài,
  cashew=hạt điều, fish sauce=nước mắm, coconut oil=dầu dừa, milk=sữa, soap=xà phòng, shampoo=dầu gội,
  lipstick=son, sunscreen=kem chống nắng, perfume=nước hoa, diaper=bỉm, toy=đồ chơi, kite=diều, chess=cờ vua,
  book=sách, pen=bút, bicycle=xe đạp, headphone=tai nghe, earphone=tai nghe, speaker=loa, charger=sạc,
  battery=pin, keyboard=bàn phím, phone case=ốp lưng, phone=điện thoại, waterproof=chống nước,
  black=màu đen, white=màu trắng, red=màu đỏ, blue=màu xanh, green=màu xanh lá, yellow=màu vàng,
  pink=màu hồng, purple=màu tím, brown=màu nâu, grey=màu xám, gray=màu xám`;

const vietnameseFor = new Map(
  GOODS.split(',').map(pair => pair.trim().split('=') as [string, string]),
);
const ENGLISH_NAME = new RegExp(
  String.raw`(?<!\p{L})(${[...vietnameseFor.keys()].join('|')})(?:e?s)?(?!\p{L})`,
  'giu',
);

export function withVietnameseNames(text: string): string {
  return text.replace(
    ENGLISH_NAME,
    (typed, name: string) => vietnameseFor.get(name.toLowerCase()) ?? typed,
  );
}
