export const talk = {
  greeting: `
    xin chào; chào shop; chào bạn; alo; alo alo; shop ơi; ad ơi; có ai không; chào buổi sáng; cho mình hỏi;
    bạn là ai; bạn làm được gì; giúp mình với; bạn giúp được gì; hỏi chút được không; mình cần hỗ trợ;
    bạn là người hay máy; đây là bot à; đang nói chuyện với ai đây; bạn tên gì; hello shop; hi shop;
    có ai ở đó không; shop;
    hế lô; helo`,
  thanks: `
    cảm ơn; cảm ơn shop; cám ơn nhiều; cảm ơn bạn nhé; ok cảm ơn; mình hiểu rồi; rõ rồi; tạm biệt;
    tuyệt vời cảm ơn; vậy thôi nhé; đã rõ; hẹn gặp lại; tốt quá`,
  yes: `ok; ừ; vâng; dạ; có; đúng rồi; đồng ý; xác nhận; được; chắc chắn; ừ đúng; phải; oke luôn; dạ vâng`,
  no: `
    không; thôi; thôi khỏi; không cần; để sau; đừng hủy; không hủy nữa; thôi giữ đơn lại; khoan đã;
    đừng hủy đơn của tôi; mình không muốn hủy; thôi không cần đâu; để mình nghĩ thêm`,
  person: `
    gặp nhân viên; cho tôi gặp người thật; nói chuyện với nhân viên; gặp tư vấn viên; chuyển cho người hỗ trợ;
    tôi không muốn nói với bot; kết nối tổng đài; số hotline; gọi lại cho tôi; gặp quản lý; nhân viên đâu;
    tôi muốn khiếu nại; liên hệ chăm sóc khách hàng; bot chả hiểu gì; trả lời sai rồi; cần người hỗ trợ; gặp admin;
    bot ngu quá; bot dở quá; máy trả lời chán quá; hỏi một đằng trả lời một nẻo; nói mãi không hiểu;
    trả lời linh tinh; có ai trực không cho gặp; muốn nhắn với người; gọi người ra đây`,
  followUp: `
    {g}; {g}; {g}; {w} {w}; {w} {w} {w}; {g} {o}; còn {g} thì sao; thế {g}; ý mình là {g}; {g} ấy; cái {g} đó;
    cái thứ hai; cái đầu tiên; cái cuối; món thứ ba; mẫu số {n}; số {n}; {n}; cái {n}; còn cái thứ hai thì sao;
    xem cái đầu; món đầu tiên; đơn thứ hai; đơn đầu tiên; đơn cuối; {c}; đơn {c}; mã đơn là {c}; còn đơn {c};
    {l}; ở {l}; về {l}; còn {l} thì sao; mình ở {l}; {o}; {o} thì sao; thế còn {o};
    dưới {m}; tầm {m}; trên {m}; từ {m} đến {m}; khoảng {m} thôi; {m}; dưới {m} thì sao`,
};
