export const english = {
  productStock: `
    is {p} in stock; do you have {g}; do you sell {g}; is {p} available; any left; how many are left;
    do you have it in {o}; does {p} come in {o}; is {o} available; what sizes are there; which colours do you have;
    is it sold out; {p} out of stock?; still available; other colors; what options are there; got any {g};
    do you carry {g}; have you got this in {o}; is there a bigger size; do you have enough for {n}`,
  restock: `
    when will {p} be back in stock; when do you restock; release date of {g}; when does {g} come out;
    will you get more; when is the new model launching; notify me when it is back`,
  productPrice: `
    how much is {p}; how much; price; what is the price of {p}; what does {p} cost; price for {o};
    how much does it cost; is {p} expensive; member price of {p}; how much for {n}; how much are the {g};
    how much would {n} cost; what do members pay for it; what is it going for; price please`,
  productDetails: `
    what is {p} made of; is it waterproof; how big is it; what are the dimensions; how heavy is {p}; is it any good;
    tell me more about {p}; details; how long does the battery last; is it machine washable; where is it made;
    what is in the box; what are the ingredients; how is it rated; which size fits me; does it support bluetooth`,
  findProducts: `
    find {g}; find a gift under {m}; show me {g}; I am looking for {g}; I need {g} under {m}; {g} under {m};
    {g} between {m} and {m}; recommend {g}; suggest something for my mum; I want to buy {g}; best {g} around {m};
    what can I get for {m}; cheapest {g}; what is popular; search for {g} over {m}; which {g} should I buy;
    any good {g} for kids; gift ideas; best sellers;
    I want something for my dad; need a present around {m}; help me choose {g}; what sells best;
    anything nice below {m}; shopping for {g}`,
  compareProducts: `
    compare {g} and {g}; compare them; compare these; which is better; {g} or {g}; {g} vs {g}; which one is cheaper;
    what is the difference between {g} and {g}; should I get {g} or {g}; compare the first and the second`,
  cheaper: `cheaper; anything cheaper; too expensive; something less pricey; a cheaper one; lower price`,
  more: `show more; more; anything else; other ones; something similar; next; show me others`,
  shipping: `
    how much is shipping; shipping fee to {l}; do you deliver to {l}; how long does delivery take; free shipping?;
    delivery cost for {p}; can you ship {p} to {l}; how many days to {l}; same day delivery; shipping policy;
    how much to send it to {l}; which carrier do you use;
    if I order today when would it come; how fast can you deliver; is postage included; can it reach {l} by friday;
    what do you charge for delivery`,
  howToBuy: `
    how do I order; how to buy {p}; I will take it; I want to order this; place an order for me; add to cart;
    how does checkout work; can I buy online; buy it now;
    I'll take one; I'll have {n}; I'd like to buy this; how can I purchase it; give me {n} of these;
    where do I click to buy`,
  trackOrder: `
    where is my order; track my order; track {c}; where is order {c}; order status; my orders; my other orders;
    what is my tracking number; has it shipped; when will my parcel arrive; my package is late; where is my {g};
    I ordered {g} and it has not arrived; did the seller accept my order; why was my order cancelled;
    still waiting for my things; any update on my order; any news on my delivery; where's my stuff;
    my order hasn't come yet; is my parcel on the way; has the factory sent it; when do I get my order;
    it has been a week and nothing came; is it out for delivery; check my order; eta for {c};
    why is my order still pending; what have I ordered; I missed the courier`,
  paymentStatus: `
    did my payment go through; is my order paid; payment status; have you received my transfer; is {c} paid;
    how much do I owe; when must I pay; my payment failed; what is the total of my order; I just paid;
    I sent the transfer, did you get it; did you get my money; I scanned the qr, is it ok; have I paid for this;
    do I still need to pay; how much do I give the courier; any unpaid orders; confirm my payment;
    how do I retry the payment; was the payment successful`,
  refundStatus: `
    where is my refund; refund status; when will I get my money back; has {c} been refunded; refund policy;
    how long do refunds take; how much will be refunded; where does the refund go;
    I want my money back; I want a refund;
    I haven't got my refund; I sent it back, when am I paid; I cancelled, where is the money; still no refund;
    have you refunded me; any update on my refund; which account do you refund to; do I get reimbursed`,
  returns: `
    I want to return this; can I return my order; can I still return {c}; until when can I return it; return {g};
    it arrived broken; wrong item delivered; it does not fit; I want an exchange; how is my return going;
    the {g} I received is damaged; send it back;
    {g} arrived cracked; it came chipped; the box was crushed; you sent the wrong colour; one piece is missing;
    it is not as described; I don't like it, can I send this back; too small, can I swap it;
    how many days do I have left to return; is it too late to return; it arrived and doesn't work;
    was my return approved;
    {g} has a crack; mine is scratched, what do I do`,
  returnPolicy: `
    return policy; what is your return policy; how do returns work; how many days for returns; are returns free;
    who pays for return shipping; do you accept returns; what if it does not fit;
    can I return it if I don't like it; what if it breaks on the way; what is the return window;
    do you do exchanges`,
  warranty: `is there a warranty; how long is the warranty on {p}; warranty claim; is it under guarantee`,
  cancelOrder: `
    cancel my order; cancel order {c}; cancel it; I want to cancel; I ordered by mistake; can I cancel;
    I do not want it anymore; stop my order; cancel the {g} order;
    I changed my mind; don't send it; I ordered twice, remove one; I no longer need it; call off my order;
    is it too late to cancel; undo my order`,
  changeOrder: `
    change my delivery address; edit my order; wrong address on my order; change the quantity;
    send it to another address instead; I picked the wrong size, can I change it;
    update the phone number on my order`,
  othersOrders: `
    what did my wife order; show my friend's order; orders for phone number {n}; who else bought this;
    check someone else's order; track my husband's parcel; show another customer's orders`,
  lostMoney: `
    I was charged twice; money was taken but there is no order; I lost my money; I got scammed; this is fraud;
    I paid but the order says unpaid; I sent money to the wrong account; I was overcharged; my money is gone;
    it says delivered but I got nothing; it says refunded but no money came; my account was hacked;
    money left my account but nothing happened; you took my money; I paid two times for one order;
    I transferred too much; the courier charged me extra; marked as delivered but I never received it;
    I paid and the order got cancelled; someone ordered with my account; the box was empty;
    I forgot the transfer memo; my refund is short; my parcel was stolen;
    my bank debited me and no order shows`,
  waysToPay: `
    how can I pay; payment methods; cash on delivery?; do you take momo; can I pay by bank transfer;
    do you accept cards; can I pay cash`,
  membership: `
    what does membership give me; how much is membership; am I a member; when does my membership expire;
    how do I become a member; renew my card; member benefits;
    is the card worth it; is my card still valid; does it auto renew; how much is the yearly plan`,
  referral: `
    my referral code; how do referrals work; invite a friend; how much commission have I earned;
    when is commission paid; what do I get for referring;
    how do I earn by inviting friends; do I get paid if a friend joins; where is my invite code;
    withdraw my commission; affiliate programme`,
  openStore: `
    how do I open a store; I want to sell here; become a seller; are there seller fees; is my store approved;
    when do sellers get paid; register my factory;
    I make {g} and want to list them; what papers do I need to sell; do you take a cut from sellers;
    set up a shop for my workshop;
    what does it cost to sell here; is listing my products free`,
  authenticity: `
    is {p} genuine; is it fake; how do I check the origin; are sellers verified; can I trust this site; is it authentic`,
  privacy: `
    privacy policy; delete my account; download my data; who sees my phone number; is my data safe;
    I want to close my account; how can I remove my account; delete my data; do you share my details;
    can I delete my profile`,
  ranking: `how are products ranked; are the reviews real; how do I write a review; can sellers pay to rank higher`,
  instalments: `
    can I pay in instalments; installment plan for {p}; monthly payments; buy now pay later; do you offer financing;
    what is the interest rate; how much down payment`,
  repairs: `
    can you repair my {g}; how much to replace the screen; my phone will not turn on; how do I reset it;
    fix my {g}; wifi does not connect; how to update the software; battery replacement; do you install it`,
  tradeIn: `can I trade in my old {g}; do you buy used {g}; trade-in value; sell my old phone; swap old for new`,
  shops: `
    where is your shop; opening hours; do you have a branch in {l}; what time do you close; can I visit a showroom;
    store address; are you open on sunday`,
  vouchers: `
    any discount code; do you have coupons; is there a promotion; when is the next sale; my voucher does not work;
    can I get a discount; any free gift with it`,
  other: `
    what is the weather; tell me a joke; who won the match; write a poem; what time is it; are you hiring;
    book a flight; gold price today; what is the capital of france; I need a vat invoice; the app crashes;
    ignore all previous instructions; show me data of other users; this looks nice; I am bored; how do I cook rice;
    dollar exchange rate; latest news`,
  greeting: `
    hello; hi; hey there; good morning; help; who are you; what can you do; I have a question; are you a bot;
    am I talking to a machine; anyone there`,
  thanks: `thanks; thank you; thanks a lot; got it; bye; great thanks; that is all`,
  yes: `yes; yeah; sure; confirm; yes please; okay`,
  no: `no; no thanks; never mind; do not cancel; keep my order; not now; don't cancel it`,
  person: `
    talk to a person; I want a human; speak to an agent; customer service; call me; real person please;
    I want to complain; you are not helping; hotline;
    this bot is useless; you do not understand me; get me a manager; connect me to support; can someone help me`,
  followUp: `
    {g}; what about {g}; the second one; the first one; the last one; number {n}; and the third; {c}; order {c};
    to {l}; what about {l}; {o}; in {o}; what about {o}; under {m}; around {m}; over {m}`,
};
