-- The groups and courses that every installation starts with.
CREATE FUNCTION pg_temp.words(vi text, en text) RETURNS jsonb LANGUAGE sql
  AS $$SELECT jsonb_build_object('vi', btrim(vi, E'\n'), 'en', btrim(en, E'\n'))$$;
CREATE PROCEDURE pg_temp.course(text, text, text, text, text) LANGUAGE sql AS $$
  INSERT INTO courses (id, subject, title, summary, published)
  VALUES (gen_random_uuid(), $1, pg_temp.words($2, $3), pg_temp.words($4, $5), true)$$;
CREATE PROCEDURE pg_temp.lesson(text, text, text, text) LANGUAGE sql AS $$
  INSERT INTO lessons (id, course_id, title, body, published)
  SELECT gen_random_uuid(), id, pg_temp.words($1, $2), pg_temp.words($3, $4), true
  FROM courses ORDER BY position DESC LIMIT 1$$;

INSERT INTO groups (id, subject, name, about) VALUES
  (gen_random_uuid(), 'startup', pg_temp.words('Chủ xưởng khởi nghiệp', 'Starting out'),
    pg_temp.words('Từ gia công sang tự bán: chọn mẫu, định giá, tìm những đơn đầu tiên.', 'From contract work to selling your own: products, prices and first orders.')),
  (gen_random_uuid(), 'live', pg_temp.words('Livestream và quảng bá', 'Livestreams and marketing'),
    pg_temp.words('Góp ý cho nhau về kịch bản, ảnh chụp và video ngắn.', 'Feedback on each other’s scripts, photos and short videos.')),
  (gen_random_uuid(), 'goods', pg_temp.words('Đóng gói và giao hàng', 'Packing and shipping'),
    pg_temp.words('Mua thùng ở đâu, chèn thế nào, làm sao bớt hàng vỡ và hàng hoàn.', 'Where to buy boxes, how to pad them, and how to cut breakage and refusals.')),
  (gen_random_uuid(), 'money', pg_temp.words('Vốn, thuế và sổ sách', 'Funding, tax and books'),
    pg_temp.words('Kinh nghiệm vay vốn, xuất hóa đơn và giữ dòng tiền cho xưởng nhỏ.', 'Loans, invoices and cash flow in a small workshop.'));

CALL pg_temp.course('live', 'Livestream ngay tại xưởng', 'Livestreaming from your workshop',
  'Một chiếc điện thoại, một góc xưởng và 45 phút: đủ cho buổi bán hàng đầu tiên.',
  'One phone, a corner of the workshop and 45 minutes are enough for your first live sale.');

CALL pg_temp.lesson('Dựng góc quay trong một buổi chiều', 'Set up in one afternoon', $$
Người bán lại phải dựng phông. Bạn có thứ họ không có: cái xưởng thật. Hãy để người xem thấy kệ hàng và người thợ phía sau bạn.
# Mua theo thứ tự này
- Micro cài áo. Người xem chịu được hình hơi mờ, nhưng thoát ngay khi tiếng máy át tiếng người.
- Chân đế. Dựng dọc điện thoại, ngang tầm mắt, cách bạn một sải tay.
- Một đèn đặt chếch trước mặt. Đừng quay lưng ra cửa, vì mặt và hàng sẽ tối.
# Thử trước khi lên sóng
Quay thử ba phút vào đúng giờ định phát, rồi xem lại trên máy khác. Màu hàng có giống ngoài đời không? Mái tôn hay làm yếu sóng, nên thử cả Wi-Fi lẫn 4G ngay chỗ đứng. Cắm sạc và bật Không làm phiền.
Mở mục Phát live và cho phép máy ảnh, micro để canh khung hình. Chưa bấm Lên sóng thì chỉ mình bạn thấy.
# Làm ngay hôm nay
Chọn một góc, dán băng keo đánh dấu chỗ đặt máy. Cất các nhãn có địa chỉ khách khỏi khung hình, và hỏi thợ trước khi quay họ.
$$, $$
A reseller has to build a set. You have what they lack: a real workshop. Let viewers see the shelves and the people at work behind you.
# Buy in this order
- A clip-on microphone. Viewers forgive a soft picture, but leave when machines drown your voice.
- A tripod. Stand the phone upright, at eye level, an arm span away.
- One lamp, in front and to the side. With the door behind you, you and the goods go dark.
# Test before you go live
Record three minutes at the hour you plan to stream, and watch it on another phone. Are the colours true? Metal roofs weaken a signal, so try both Wi-Fi and 4G on the spot. Plug in and turn on Do Not Disturb.
Open Go Live and allow the camera and microphone to frame the shot. Only you see it until you go live.
# Do this today
Pick a corner and mark the tripod’s place with tape. Move labels with buyers’ addresses out of shot, and ask your workers before filming them.
$$);

CALL pg_temp.lesson('Kịch bản 45 phút', 'A 45-minute script', $$
Người xem ra vào liên tục, ít ai xem từ đầu. Vì vậy chỉ chọn năm món, và cứ năm phút lại nói bạn là ai, đang bán gì.
# Chia thời gian
- 3 phút đầu: cầm món bán chạy nhất lên và nói luôn. Đừng ngồi chờ đông người.
- 35 phút giữa: mỗi món 7 phút. Dùng để làm gì, làm ra sao, thử tại chỗ, giá, cách đặt.
- 7 phút cuối: trả lời câu hỏi, nhắc lại giá và hẹn buổi sau.
# Cho xem thay vì khen
Câu “hàng rất bền” không thuyết phục được ai. Hãy kéo đường may, rót nước sôi, đặt lên cân. Nói cả điểm yếu, vì khách biết trước thì ít trả hàng.
> Ấm này 650 ml, em rót được sáu chén đây ạ. Men nhúng tay nên mỗi chiếc đậm nhạt hơi khác nhau. Giá tại xưởng 245 nghìn.
# Làm ngay hôm nay
Mỗi món viết một tấm bìa: ba con số, một phép thử, giá bán. Dán ngay dưới điện thoại, rồi ghim năm món trong mục Phát live theo đúng thứ tự đó.
$$, $$
Viewers come and go, and few watch from the start. So pick only five products, and say who you are and what you make every five minutes.
# Divide the time
- First 3 minutes: pick up your best seller and begin. Do not wait for a crowd.
- Next 35: seven minutes a product. What it is for, how it is made, a live test, the price, how to order.
- Last 7: answer questions, repeat the prices and name the next date.
# Show instead of praising
“Very durable” convinces nobody. Pull the seam, pour boiling water, put it on the scales. Mention the weak point too: a buyer who knows it is less likely to return the goods.
> This pot holds 650 ml. Watch, six cups. It is glazed by hand, so each is a slightly different shade. The factory price is 245,000.
# Do this today
Write a card for each product, with three figures, one test and the price. Tape it under the phone, then pin the five in Go Live in the same order.
$$);

CALL pg_temp.lesson('Biến bình luận thành đơn hàng', 'Turn comments into orders', $$
Nên có hai người: một người nói, một người đọc bình luận và đưa hàng. Gọi tên người hỏi và nhắc lại câu hỏi, vì người mới vào chưa đọc được.
# Chỉ một cách đặt hàng
Đừng bảo khách để số điện thoại trong bình luận: kẻ gian có thể gọi trước bạn và giao hàng nhái. Hãy kiểm lại tồn kho rồi ghim các món sẽ bán. Mỗi món ghim có một số, và khách bình luận “chốt mã 1” là hàng vào giỏ. Hàng trong giỏ chưa được giữ, nên nhớ nhắc khách đặt hàng.
> Ấm này là mã 1. Chị gõ “chốt mã 1”, rồi mở giỏ và bấm đặt hàng. Phí giao hiện rõ trước khi đặt ạ.
Bật AI tự trả lời cho các câu hỏi về giá, tồn kho và giao hàng. Câu nào AI chưa chắc sẽ được đánh dấu để bạn trả lời.
# Ba tình huống hay gặp
- Chê đắt: nêu một khác biệt đo được, như độ dày. Đừng bớt giá riêng cho một người.
- Nghi không phải xưởng: cầm máy đi một vòng tới chỗ đang làm.
- Quấy phá: chạm vào bình luận để ẩn hoặc chặn người viết, rồi nói tiếp, không đôi co.
$$, $$
Work in a pair: one talks, the other reads comments and passes the goods. Name the asker and repeat the question, since newcomers have not seen it.
# Give one way to order
Never ask for phone numbers in the comments: a cheat can call first and ship a fake. Check your stock and pin what you will sell. Each pinned product has a number, and the comment “chốt mã 1” puts number 1 in the viewer’s cart. A cart reserves nothing, so remind them to order.
> This teapot is number 1. Type “chốt mã 1”, then open your cart and place the order. You see the shipping fee first.
Turn on AI auto-reply for questions about price, stock and shipping. It marks those that it is unsure of for you to answer.
# Three things that will happen
- “Too dear”: give one difference that can be measured, such as thickness. Do not cut the price for one person.
- “You are no factory”: carry the phone over to the work.
- A heckler: tap the comment to hide it or ban its author, and carry on.
$$);

CALL pg_temp.lesson('Sau buổi phát: giao hàng và rút kinh nghiệm', 'Afterwards: ship and learn', $$
Khách mua lúc đang hào hứng, và có thể hủy chừng nào bạn chưa xác nhận. Hãy xác nhận đơn ngay tối đó, in nhãn và đóng gói vào sáng hôm sau.
# Ghi bốn con số vào sổ
Ba số đầu có trong Kết quả live, hiện ra khi bạn kết thúc buổi phát.
- Số người xem cao nhất. Nếu ít: đổi khung giờ, và hẹn giờ trước một ngày để khách bấm Nhắc tôi.
- Số bình luận. Nếu ít: bớt nói, thêm thử hàng và hỏi người xem muốn xem gì.
- Số đơn từ buổi live. Hỏi nhiều mà ít đơn: giá hoặc cách đặt chưa rõ.
- Số đơn bị hủy, bị trả. Nếu nhiều: xem lại mình có nói quá không.
# Mỗi lần chỉ đổi một thứ
Buổi đầu có mười người xem là bình thường. Giữ lịch hai buổi mỗi tuần trong một tháng rồi hãy kết luận. Đổi cả giờ, cả hàng, cả giá cùng lúc thì bạn không biết điều gì có tác dụng.
# Làm ngay hôm nay
Cắt đoạn thử hàng hay nhất thành video 30 giây, đăng kèm lịch buổi sau.
$$, $$
People buy while they are excited, and can cancel until you accept. Accept the orders that evening, then print labels and pack the next morning.
# Write down four figures
The first three are in Stream results, which opens when you end the stream.
- Peak viewers. If few: try another hour, and schedule the stream a day ahead, so that buyers can ask for a reminder.
- Comments. If few: talk less, test more, and ask viewers what to show.
- Orders from the stream. Many questions and few orders: the price or the way to order was unclear.
- Cancellations and returns. If many: check whether you overpromised.
# Change one thing at a time
Ten viewers is normal for a first stream. Keep to two a week for a month before you judge. If you change the hour, the goods and the price at once, you cannot tell what worked.
# Do this today
Cut your best test into a 30-second clip, and post it with the next date.
$$);

CALL pg_temp.course('marketing', 'Tiếp thị trực tuyến ít tốn kém', 'Online marketing on a small budget',
  'Đặt tên, chụp ảnh và định giá để khách lẻ tìm thấy, tin và mua hàng của xưởng.',
  'Name, photograph and price your goods so that shoppers find them, trust them and buy.');

CALL pg_temp.lesson('Đặt tên theo cách khách tìm', 'Name it the way buyers search', $$
Trong xưởng bạn gọi nó là “mã AT-07”. Khách thì gõ “ấm trà”. Tên sản phẩm phải bắt đầu bằng chữ của khách.
# Loại hàng, chất liệu, điểm riêng, kích cỡ
> Ấm trà gốm men hồng có lưới lọc, 650 ml
- Bỏ “siêu rẻ”, “hot”, “xả kho”. Danh sách chỉ hiện hai dòng tên, đừng phí chỗ.
- Không mượn tên thương hiệu khác, kể cả khi viết “kiểu” hay “dáng”.
- Màu và cỡ của cùng một mẫu nên là các phân loại của một sản phẩm, để lượt bán và đánh giá dồn về một chỗ.
Nếu có nhiều mẫu, hãy vào Sản phẩm, chọn Nhập từ Excel và dùng tệp KiotViet, Shopee hoặc bảng giá của xưởng. Muốn đổi nhiều tên một lúc thì xuất ra Excel, sửa rồi nhập lại.
# Mô tả là lời đáp cho năm câu hỏi
To bằng nào? Làm bằng gì? Trong hộp có gì? Dùng và rửa thế nào? Không hợp với việc gì? Mỗi câu một dòng, có số đo.
# Làm ngay hôm nay
Đưa món hàng cho ba người ngoài nghề và hỏi họ sẽ gõ gì để mua. Tìm thử đúng những chữ đó trên Tận Xưởng. Không thấy hàng mình thì sửa tên.
$$, $$
In the workshop it is “model AT-07”. A buyer types “teapot”. A title must start with the buyer’s word.
# Kind, material, feature, size
> Teapot, pink glazed ceramic, with strainer, 650 ml
- Drop “super cheap”, “hot” and “clearance”. Lists show only two lines of a title.
- Never borrow another brand’s name, even with “style” after it.
- Make colours and sizes options of one product, so that its sales and reviews add up in one place.
With many models, open Products, choose Import from Excel, and use your KiotViet or Shopee file or your own price list. To change many titles at once, export to Excel, edit them and import again.
# A description answers five questions
How big is it? What is it made of? What is in the box? How is it used and cleaned? What is it not for? Give each a line, with measurements.
# Do this today
Hand the product to three people outside your trade and ask what they would type to buy it. Search Tận Xưởng for those words. If yours does not appear, change its title.
$$);

CALL pg_temp.lesson('Năm tấm ảnh bằng điện thoại', 'Five photos with a phone', $$
Kê bàn cạnh cửa sổ, tránh nắng chiếu thẳng. Uốn một tờ giấy trắng khổ lớn làm nền, dựng tấm xốp ở phía đối diện để hắt sáng. Tắt đèn tuýp, lau ống kính, chụp khung vuông.
# Năm tấm cần có
- Ảnh bìa: một món hàng chiếm gần hết khung, không chèn chữ.
- Ảnh cận: đường may, vân gỗ, nước men.
- Ảnh kích cỡ: cầm trên tay hoặc đặt cạnh cây thước.
- Ảnh đang dùng: trên mâm cơm, trên người, trong phòng.
- Ảnh đang làm: chính món đó trên tay người thợ. Người bán lại không có tấm này.
# Đừng đẹp hơn hàng thật
Chỉ chỉnh độ sáng, không dùng bộ lọc màu. Đặt món hàng cạnh màn hình mà so: ảnh lệch màu hôm nay là đơn trả hàng tuần sau.
$$, $$
Put a table by a window, out of direct sun. Curve a large sheet of white paper behind the product, and stand a foam board opposite to bounce the light. Turn off the strip lights, wipe the lens and shoot square.
# The five you need
- The cover: one item that nearly fills the frame, with no text on it.
- The detail: a seam, the grain, the glaze.
- The size: in a hand or beside a ruler.
- In use: on the table, on a person, in a room.
- In the making: the same item in a worker’s hands. No reseller has this one.
# No prettier than the real thing
Adjust only the brightness, and use no filter. Hold the product beside the screen: a wrong colour today is a return next week.
$$);

CALL pg_temp.lesson('Tính giá bán lẻ để không lỗ', 'Price for retail without a loss', $$
Giá sỉ tính cho cả nghìn chiếc đi chung một xe. Bán lẻ thì mỗi chiếc cần một cái hộp và một lần đóng gói. Tận Xưởng không thu phí của xưởng và người mua trả phí giao, nhưng các khoản sau vẫn là của bạn.
# Ví dụ với một chiếc ấm
- Nguyên liệu, công thợ, điện, khấu hao: 140.000 ₫.
- Hộp, xốp và công đóng gói: 20.000 ₫.
- Dự phòng vỡ hỏng, trả hàng 5%: 8.000 ₫.
> Giá vốn là 168.000 ₫. Muốn lãi 30% trên giá bán trước thuế, lấy 168.000 chia 0,7, được 240.000 ₫. Nhân với 1,3 thì chỉ lãi 23%.
# Trước khi giảm giá
Bớt 10% là mất 24.000 ₫ trong 72.000 ₫ tiền lãi: phải bán gấp rưỡi mới bằng lúc đầu. Hãy thử đặt giá thành viên cho một hai món khách hay mua lại, thay vì giảm cả gian hàng.
Nếu đang có đại lý, hãy bán lẻ mẫu riêng hoặc bộ riêng để không giành khách của họ.
$$, $$
A wholesale price assumes a thousand pieces on one truck. At retail each needs its own box and packing. Tận Xưởng charges a factory no fee and the buyer pays for shipping, but these costs are still yours.
# A teapot, for example
- Materials, labour, power and wear: 140,000 ₫.
- Box, padding and packing time: 20,000 ₫.
- 5% set aside for breakage and returns: 8,000 ₫.
> It costs 168,000 ₫. To keep 30% of the price before tax, divide by 0.7, which gives 240,000 ₫. Multiplying by 1.3 leaves only 23%.
# Before you discount
10% off takes 24,000 ₫ from a profit of 72,000 ₫, so you must sell half as many again to stand still. Try a member price on one or two things that people buy again, rather than cutting everything.
If you have dealers, retail different models or sets, so that you do not take their customers.
$$);

CALL pg_temp.lesson('Mỗi tuần ba bài đăng', 'Three posts a week', $$
Chọn một kênh mà khách của bạn hay dùng, như Facebook, TikTok hoặc Zalo, và đăng đều. Dành một giờ sáng thứ Hai để quay cho cả tuần.
# Lịch đăng
- Thứ Ba: một công đoạn dài 20 giây. Mở đầu bằng cảnh bắt mắt nhất, như lúc mở lò.
- Thứ Năm: một mẹo của người trong nghề, như cách phân biệt da thật.
- Thứ Bảy: một sản phẩm, có giá và cách đặt.
> Vì sao ấm hay nhỏ giọt ở vòi? Đây là chỗ xưởng tôi gọt thêm một đường.
# Quảng cáo miễn phí trước
Trong mục Quảng cáo của Tận Xưởng, chọn món bán chạy nhất và chạy một tuần. Ngân sách chỉ giới hạn lượt xem, bạn không phải trả. Xem nhiều mà ít bấm: đổi ảnh bìa hoặc lời quảng cáo. Bấm nhiều mà ít đơn: xem lại mô tả và giá.
# Khi nào nên trả tiền quảng cáo ở nơi khác
Chỉ quảng cáo bài đã tự ra đơn. Thử một khoản nhỏ trong năm ngày, rồi chia số tiền cho số đơn tăng thêm. Chi 500.000 ₫ được thêm 5 đơn là 100.000 ₫ mỗi đơn: nếu mỗi đơn chỉ lãi 72.000 ₫ thì dừng.
Đừng mua lượt thích hay đánh giá ảo. Chúng không ra đơn và làm bạn đọc sai số liệu.
$$, $$
Pick one channel that your buyers use, such as Facebook, TikTok or Zalo, and post steadily. Spend an hour on Monday filming for the week.
# The week
- Tuesday: 20 seconds of one step in the making. Open on the best moment, such as the kiln door.
- Thursday: a tip from the trade, such as how to tell real leather.
- Saturday: one product, with its price and how to order.
> Why do teapots drip? Here is the one extra cut that we make.
# Advertise for free first
In Ads on Tận Xưởng, pick your best seller and run it for a week. The budget only limits views, and you never pay it. Many views and few taps: change the cover or the text. Many taps and few orders: check the description and the price.
# When to pay for advertising elsewhere
Promote only a post that has brought orders by itself. Try a small sum for five days, and divide it by the extra orders. 500,000 ₫ for 5 more orders is 100,000 ₫ each: if an order earns 72,000 ₫, stop.
Never buy likes or reviews. They bring no orders, and they spoil your figures.
$$);

CALL pg_temp.course('care', 'Chăm sóc để khách quay lại', 'Customer care that brings buyers back',
  'Xử lý đơn, đóng gói, giải quyết khiếu nại và đáp lại đánh giá, kèm câu mẫu dùng được ngay.',
  'Orders, packing, complaints and reviews, with words that you can use as they are.');

CALL pg_temp.lesson('Hai lần mở đơn mỗi ngày', 'Check orders twice a day', $$
Khách lẻ không biết xưởng đang bận. Họ chỉ thấy đơn nằm im. Hãy giao việc này cho một người, thêm một người làm thay khi nghỉ.
# Nếp làm việc
- 8 giờ: xem việc cần làm ở Tổng quan, đọc lời nhắn của khách, xác nhận đơn, in nhãn.
- 14 giờ: làm lượt hai, bàn giao hàng, xem các yêu cầu trả hàng.
- Cuối ngày: vào Kho hàng, trừ số đã bán ở nơi khác và nhập thêm mẫu sắp hết.
- Mỗi tuần: vào Khách hàng xem ai mua lại, và họ mua món gì.
Trên Tận Xưởng, đơn tự hủy nếu không được xác nhận trong 3 ngày, hoặc không được lấy hàng trong 5 ngày sau đó.
# Khi không kịp giao
Gọi cho khách trước khi khách phải hỏi, và đưa ra hai lựa chọn. Đừng tự đổi màu hay mẫu khác.
> Màu xanh chị đặt đến thứ Năm mới ra lò. Chị chờ em hai hôm được không ạ? Nếu chị cần gấp, em hủy đơn để chị khỏi lỡ việc.
$$, $$
A shopper cannot see that you are busy, only that the order has not moved. Give the job to one person, and name another for their days off.
# The routine
- 8:00: see what needs doing in Overview, read buyers’ notes, accept orders, print labels.
- 14:00: do it again, hand parcels over, look at return requests.
- At closing: in Stock, take out what you sold elsewhere and restock what is low.
- Each week: in Customers, see who came back, and for what.
On Tận Xưởng an order is cancelled if it is not accepted in 3 days, or not picked up in the 5 days after that.
# When you will be late
Call before the buyer has to ask, and offer two choices. Never send another colour or model unasked.
> The blue you ordered leaves the kiln on Thursday. Can you wait two days? If you need it sooner, I will cancel so that you are not held up.
$$);

CALL pg_temp.lesson('Đóng gói cho chặng đường dài', 'Pack for a long road', $$
Một kiện hàng từ Bắc vào Nam qua nhiều lần bốc xếp và nằm dưới những kiện khác. Dòng chữ “dễ vỡ” không thay được lớp chèn.
# Theo loại hàng
- Gốm, thủy tinh: bọc riêng từng món, kể cả nắp. Chèn 5 cm ở cả sáu mặt, dùng thùng năm lớp.
- Chất lỏng: dán kín nắp, cho vào túi kín, đặt đứng.
- Vải, da, đồ khô: thêm một lớp túi chống mưa.
- Đồ gỗ: bịt góc, dán túi ốc vít vào thân.
# Trước khi dán nhãn
Đối chiếu hàng với đơn và chụp một tấm ảnh khi thùng còn mở. Dán băng keo hình chữ H rồi lắc: còn tiếng động là còn thiếu lớp chèn. Dán nhãn lên mặt phẳng, không che mã vạch và mã QR nguồn gốc.
# Làm ngay hôm nay
Đóng thử một kiện bằng hàng loại hai, thả từ ngang hông xuống nền theo mặt, cạnh và góc. Mở ra xem.
$$, $$
A parcel from north to south is handled many times and lies under others. The word “fragile” is no substitute for padding.
# By kind of goods
- Ceramics and glass: wrap each piece, lids too. Pad 5 cm on all six sides, in a five-ply box.
- Liquids: tape the cap, seal in a bag, pack upright.
- Cloth, leather and dried food: add a bag against rain.
- Wood: guard the corners, and tape the bag of screws to the piece.
# Before the label goes on
Check the goods against the order and photograph the open box. Tape it in an H and shake it: any sound means more padding. Put the label on a flat side, with its barcode and origin QR uncovered.
# Do this today
Pack a second-grade piece and drop it from hip height on a side, an edge and a corner. Then open it.
$$);

CALL pg_temp.lesson('Khi khách phàn nàn hoặc muốn trả hàng', 'Complaints and returns', $$
Khách đang bực cần biết hai điều: có người nghe, và bao giờ xong. Lỗi của xưởng hay của bên giao hàng là chuyện tính sau.
# Bốn bước
- Nghe hết, xem ảnh, rồi nhắc lại sự việc.
- Xin lỗi một câu, không kèm chữ “nhưng”.
- Nêu cách giải quyết và thời hạn.
- Làm xong thì báo lại.
> Em xem ảnh rồi, nắp ấm bị mẻ. Em xin lỗi chị. Chị bấm trả hàng trong đơn, em duyệt ngay chiều nay ạ.
# Trên Tận Xưởng
Bạn có 2 ngày để trả lời một yêu cầu trả hàng. Quá hạn, nhân viên vận hành sẽ quyết định. Nếu từ chối, hãy ghi lý do cụ thể, vì khách có thể khiếu nại tiếp.
Mỗi tháng xem tỷ lệ trả hàng một lần. Một món bị trả ba lần vì cùng lý do thì cần sửa hàng, ảnh hoặc cách gói.
$$, $$
An upset buyer needs to know two things: that someone is listening, and when it will be settled. Whether you or the carrier is at fault can wait.
# Four steps
- Hear them out, look at the photos, and repeat what happened.
- Apologise in one sentence, with no “but”.
- Give a remedy and a time.
- Tell them when it is done.
> I have seen the photo, and the lid is chipped. I am sorry. Ask for a return on the order, and I will approve it this afternoon.
# On Tận Xưởng
You have 2 days to answer a return request. After that an operator decides. If you reject one, give a specific reason, because the buyer can appeal.
Look at your return rates once a month. Three returns of one product for one reason mean that the product, its photos or its packing must change.
$$);

CALL pg_temp.lesson('Trả lời đánh giá', 'Answering reviews', $$
Bạn trả lời một người, nhưng những người sắp mua mới là người đọc. Trên Tận Xưởng, mỗi đánh giá chỉ được trả lời một lần và không sửa được, nên đừng viết lúc đang nóng.
# Khi khách chê đúng
> Xưởng xin lỗi vì quai túi bị bung chỉ. Từ lô tháng này, xưởng đã may thêm một đường chặn ở chân quai.
# Khi khách hiểu lầm
> Cảm ơn anh. Mẫu này 350 ml, hợp với hai người uống. Xưởng đã thêm ảnh cầm trên tay để dễ hình dung hơn.
# Khi khách khen
Cảm ơn và tặng thêm một mẹo dùng. Đừng dán cùng một câu cho mọi người.
# Ba điều tránh
- Nêu số điện thoại hay địa chỉ của khách.
- Tặng quà để đổi lấy năm sao.
- Hứa một thay đổi mà xưởng chưa làm.
$$, $$
You answer one person, but your next buyers are the readers. On Tận Xưởng a review is answered once and the answer cannot be edited, so do not write it while angry.
# When they are right
> We are sorry that the strap came loose. Since this month’s batch we sew an extra bar at its base.
# When they misunderstood
> Thank you. This pot holds 350 ml, which suits two people. We have added a photo of it in a hand.
# When they praise you
Thank them and add a tip on using it. Do not paste the same line for everyone.
# Three things to avoid
- Giving away a buyer’s phone or address.
- Offering gifts for five stars.
- Claiming a change that you have not made.
$$);
