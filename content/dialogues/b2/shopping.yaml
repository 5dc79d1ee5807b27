- id: d-2100
  level: B2
  topic: Shopping
  title: Nine hundred perfect reviews
  voices: { Trevor: male, Sunhee: female }
  sentences:
    - id: s-2100-00
      speaker: Trevor
      english: This vacuum has nine hundred five-star reviews, so it must be decent.
      korean: 이 청소기는 별 다섯 개 후기가 900개니까 쓸 만할 거야.
    - id: s-2100-01
      speaker: Sunhee
      english: I'd take those with a grain of salt if I were you.
      korean: 나라면 그 후기들 곧이곧대로는 안 믿겠다.
      notes:
        - phrase: with a grain of salt
          meaning: 걸러서, 반쯤만 믿고
          explanation: take와 함께 써서 과장됐을지 모르는 정보를 가려들으라고 할 때 써요.
    - id: s-2100-02
      speaker: Sunhee
      english: Doesn't it strike you as odd that they were all posted the same week?
      korean: 전부 같은 주에 올라왔다는 게 이상하지 않아?
      notes:
        - phrase: strike you as odd
          meaning: 이상하게 느껴지다
          explanation: strike A as B는 A에게 B라는 인상을 준다는 뜻이에요.
    - id: s-2100-03
      speaker: Trevor
      english: Now that you mention it, three different people say it saved their marriage.
      korean: 듣고 보니 이것 덕에 이혼을 면했다는 사람이 셋이나 있네.
    - id: s-2100-04
      speaker: Sunhee
      english: Some sellers hand out gift cards in exchange for glowing reviews.
      korean: 극찬하는 후기를 써 주면 상품권을 주는 판매자들도 있거든.
      notes:
        - phrase: glowing reviews
          meaning: 극찬하는 후기
          explanation: glowing은 평가나 추천서가 칭찬 일색일 때 붙는 형용사예요.
    - id: s-2100-05
      speaker: Trevor
      english: Then how is anyone supposed to figure out what's actually any good?
      korean: 그럼 진짜 괜찮은 물건인지는 대체 어떻게 알아?
    - id: s-2100-06
      speaker: Sunhee
      english: I go straight to the three-star ones, since nobody bothers to fake those.
      korean: 난 별 세 개짜리부터 봐. 그걸 굳이 조작하는 사람은 없으니까.
    - id: s-2100-07
      speaker: Trevor
      english: There's only one, and it says the thing sounds like a helicopter landing.
      korean: 딱 하나 있는데 헬리콥터 착륙하는 소리가 난대.
    - id: s-2100-08
      speaker: Sunhee
      english: Then let's rule it out and look for one that's been independently tested.
      korean: 그럼 그건 빼고 외부 기관에서 시험한 제품을 찾아보자.

- id: d-2101
  level: B2
  topic: Shopping
  title: Three sizes in one afternoon
  voices: { Lorna: female, Miles: male }
  sentences:
    - id: s-2101-00
      speaker: Lorna
      english: Is it just me, or have I been three different sizes in three different stores?
      korean: 내 기분 탓인가, 아니면 매장 세 군데에서 내 사이즈가 다 달랐던 건가?
      notes:
        - phrase: Is it just me
          meaning: 나만 그렇게 느끼나
          explanation: 뒤에 or와 의문문을 이어서 상대도 같은 느낌인지 확인해요.
    - id: s-2101-01
      speaker: Miles
      english: Some brands deliberately label everything smaller, on the theory that flattered customers spend more.
      korean: 기분 좋아진 손님이 돈을 더 쓴다고 보고 일부러 치수를 작게 표시하는 브랜드도 있대.
    - id: s-2101-02
      speaker: Lorna
      english: How insulting. Anyway, let's head back to the place where I was a four.
      korean: 사람을 뭘로 보고. 아무튼 내가 4 사이즈였던 그 가게로 다시 가자.

- id: d-2102
  level: B2
  topic: Shopping
  title: The out-the-door price
  voices: { Dealer: male, Renata: female }
  sentences:
    - id: s-2102-00
      speaker: Dealer
      english: So, what would it take to get you into this car today?
      korean: 자, 어떻게 해 드리면 오늘 이 차로 결정하시겠어요?
      notes:
        - phrase: what would it take
          meaning: 어떻게 하면 되겠어요?
          explanation: 상대가 동의하는 데 필요한 조건을 떠보는 협상 표현이에요.
    - id: s-2102-01
      speaker: Renata
      english: For starters, you could explain why this quote is higher than the ad.
      korean: 우선 이 견적이 왜 광고보다 비싼지부터 설명해 주시죠.
    - id: s-2102-02
      speaker: Dealer
      english: Most people prefer to think in terms of a monthly payment.
      korean: 보통은 월 납입금 기준으로 생각하시는 걸 편해하세요.
    - id: s-2102-03
      speaker: Renata
      english: I'm sure they do, but I'm only interested in the out-the-door price.
      korean: 그렇겠지만 저는 다 포함한 최종 가격에만 관심 있어요.
      notes:
        - phrase: out-the-door price
          meaning: 모든 비용을 포함한 최종가
          explanation: 세금과 수수료까지 합쳐 차를 몰고 나갈 때 실제로 내는 금액이에요.
    - id: s-2102-04
      speaker: Renata
      english: What's this nine hundred dollars for something called paint protection?
      korean: 도장 보호라는 항목으로 붙은 이 900달러는 뭐죠?
    - id: s-2102-05
      speaker: Dealer
      english: That's a special coating we apply to every vehicle on the lot.
      korean: 저희 매장의 모든 차량에 시공하는 특수 코팅입니다.
    - id: s-2102-06
      speaker: Renata
      english: Then it should have been included in the advertised price, shouldn't it?
      korean: 그럼 광고 가격에 포함됐어야 하는 거 아닌가요?
    - id: s-2102-07
      speaker: Dealer
      english: I hear you, but it's already on the car, so my hands are tied.
      korean: 무슨 말씀인지는 알지만 이미 시공돼 있어서 저도 어쩔 수가 없어요.
      notes:
        - phrase: my hands are tied
          meaning: 나도 어쩔 도리가 없다
          explanation: 규정이나 윗선 때문에 재량이 없다고 할 때 써요.
    - id: s-2102-08
      speaker: Renata
      english: That's a shame, because a dealer across town has one with fewer miles.
      korean: 아쉽네요. 시내 반대편 매장에 주행 거리가 더 짧은 차가 있거든요.
    - id: s-2102-09
      speaker: Dealer
      english: I should mention that another couple is coming to see this one at four.
      korean: 참고로 4시에 다른 부부가 이 차를 보러 오기로 했습니다.
    - id: s-2102-10
      speaker: Renata
      english: Then I hope they enjoy the coating, and I won't take up any more of your time.
      korean: 그럼 그분들이 코팅을 마음에 들어 하시면 좋겠네요. 시간 더 안 뺏을게요.
    - id: s-2102-11
      speaker: Dealer
      english: Hold on, there may be a little wiggle room after all.
      korean: 잠깐만요, 생각해 보니 조정할 여지가 조금 있을지도 모르겠네요.
      notes:
        - phrase: wiggle room
          meaning: 조정할 여지
          explanation: 몸을 꼼지락거릴 공간이라는 말로, 가격이나 일정의 융통성을 뜻해요.
    - id: s-2102-12
      speaker: Dealer
      english: Suppose I dropped that charge entirely. Would we have a deal?
      korean: 그 비용을 아예 빼 드린다면요. 그럼 계약하시겠어요?
    - id: s-2102-13
      speaker: Renata
      english: We would, provided that my own mechanic looks it over first.
      korean: 네, 제가 아는 정비사가 먼저 점검한다는 조건으로요.
      notes:
        - phrase: provided that
          meaning: ~라는 조건으로
          explanation: if보다 격식 있고, 꼭 충족돼야 하는 조건임을 분명히 해요.
    - id: s-2102-14
      speaker: Dealer
      english: It's already passed our inspection, but I suppose that's reasonable.
      korean: 저희 점검은 이미 통과했지만 무리한 말씀은 아니네요.
    - id: s-2102-15
      speaker: Dealer
      english: You drive a hard bargain. Do you mind my asking what you do?
      korean: 흥정을 정말 세게 하시네요. 실례지만 무슨 일 하세요?
      notes:
        - phrase: drive a hard bargain
          meaning: 흥정을 세게 하다
          explanation: 좀처럼 양보하지 않는 상대에게 감탄을 섞어 하는 말이에요.
    - id: s-2102-16
      speaker: Renata
      english: I sold cars for eleven years, and there was always a couple coming at four.
      korean: 11년 동안 차를 팔았어요. 그때도 4시에 온다는 부부는 늘 있었죠.

- id: d-2103
  level: B2
  topic: Shopping
  title: The handbag is a fake
  voices: { Appraiser: male, Colette: female }
  sentences:
    - id: s-2103-00
      speaker: Appraiser
      english: I hate to be the bearer of bad news, but this bag isn't genuine.
      korean: 안 좋은 소식을 전하게 돼서 유감이지만 이 가방은 정품이 아닙니다.
      notes:
        - phrase: the bearer of bad news
          meaning: 나쁜 소식을 전하는 사람
          explanation: I hate to be와 함께 써서 실망스러운 말을 꺼내기 전에 마음의 준비를 시켜요.
    - id: s-2103-01
      speaker: Colette
      english: That can't be right, because it came with a certificate and the original box.
      korean: 그럴 리가요. 보증서하고 정품 상자까지 같이 왔는데요.
    - id: s-2103-02
      speaker: Appraiser
      english: Unfortunately, the paperwork is a great deal easier to copy than the stitching.
      korean: 안타깝게도 서류는 바느질보다 훨씬 베끼기 쉽거든요.
    - id: s-2103-03
      speaker: Appraiser
      english: If it's any consolation, it's one of the best knockoffs I've ever seen.
      korean: 위로가 될지 모르겠지만 제가 본 모조품 중에서도 손꼽히게 잘 만들었어요.
      notes:
        - phrase: knockoffs
          meaning: 모조품
          explanation: 유명 제품을 흉내 낸 물건을 가리키는 구어로, '짝퉁'에 가까워요.
    - id: s-2103-04
      speaker: Colette
      english: I should have known the price was too good to be true.
      korean: 값이 그렇게 싸면 의심을 했어야 했는데.
      notes:
        - phrase: too good to be true
          meaning: 믿기 어려울 만큼 좋은
          explanation: 조건이 지나치게 좋아서 수상하다는 뜻으로 주로 써요.
    - id: s-2103-05
      speaker: Colette
      english: Do I stand any chance of getting my money back from the seller?
      korean: 판매자한테 돈을 돌려받을 가능성이 있긴 할까요?
    - id: s-2103-06
      speaker: Appraiser
      english: Most resale sites will side with the buyer if you have it in writing.
      korean: 서면 자료가 있으면 중고 거래 사이트는 대개 구매자 손을 들어 줍니다.
    - id: s-2103-07
      speaker: Colette
      english: Then please write up a report, and don't spare any of the details.
      korean: 그럼 감정서를 써 주세요. 하나도 빠짐없이 자세하게요.
    - id: s-2103-08
      speaker: Appraiser
      english: You'll have it by tonight, but save a copy of the listing before it disappears.
      korean: 오늘 밤까지 보내 드릴 테니 판매 글이 사라지기 전에 저장해 두세요.

- id: d-2104
  level: B2
  topic: Shopping
  title: The advertised washer is never in stock
  voices: { Hector: male, Saleswoman: female }
  sentences:
    - id: s-2104-00
      speaker: Hector
      english: I'm here for the three-hundred-dollar washing machine that was in this morning's flyer.
      korean: 오늘 아침 전단에 나온 300달러짜리 세탁기를 사러 왔는데요.
    - id: s-2104-01
      speaker: Saleswoman
      english: Those were snapped up right away, but frankly, you wouldn't have been happy with it.
      korean: 그건 순식간에 다 나갔는데 솔직히 사셨어도 만족 못 하셨을 거예요.
      notes:
        - phrase: snapped up
          meaning: 순식간에 팔려 나간
          explanation: snap up은 싸거나 귀한 물건을 놓칠세라 재빨리 산다는 뜻이에요.
    - id: s-2104-02
      speaker: Saleswoman
      english: This one's in a different league altogether, and it's only five hundred more.
      korean: 이건 아예 급이 다른 제품인데 500달러만 더 내시면 돼요.
      notes:
        - phrase: in a different league
          meaning: 급이 다른
          explanation: 스포츠 리그에서 온 말로, 비교가 안 될 만큼 수준 차이가 난다는 뜻이에요.
    - id: s-2104-03
      speaker: Hector
      english: You opened six minutes ago, and I was the first one through the door.
      korean: 문 연 지 6분 됐고 제가 제일 먼저 들어왔는데요.
    - id: s-2104-04
      speaker: Saleswoman
      english: Well, the flyer does say that quantities may vary by location.
      korean: 음, 전단에 매장별로 수량이 다를 수 있다고 적혀 있긴 해요.
    - id: s-2104-05
      speaker: Hector
      english: If the quantity was zero, that sounds an awful lot like a bait and switch.
      korean: 그 수량이 0이었다면 영락없는 미끼 상술 같은데요.
      notes:
        - phrase: a bait and switch
          meaning: 미끼 상술
          explanation: 팔 생각이 없는 싼 상품으로 손님을 끈 뒤 비싼 것을 권하는 수법이에요.
    - id: s-2104-06
      speaker: Saleswoman
      english: I wouldn't go that far, but I suppose I could write you a rain check.
      korean: 그렇게까지 말씀하실 일은 아니지만 나중에 그 가격에 사실 수 있는 구매권은 써 드릴게요.
      notes:
        - phrase: a rain check
          meaning: 품절 상품의 할인가 보장권
          explanation: 약속을 미룰 때도 쓰지만, 매장에서는 재입고 때 할인가로 사게 해 주는 표를 말해요.
    - id: s-2104-07
      speaker: Hector
      english: Please do, and I'd like a delivery date on it while you're at it.
      korean: 그렇게 해 주세요. 쓰시는 김에 배송 날짜도 적어 주시고요.
    - id: s-2104-08
      speaker: Saleswoman
      english: Actually, it's just occurred to me that there might be one left in the back.
      korean: 아, 방금 생각났는데 창고에 한 대 남아 있을지도 모르겠네요.
    - id: s-2104-09
      speaker: Hector
      english: Then I'll wait here while you check, because that's the only one I'm buying.
      korean: 그럼 확인하시는 동안 여기서 기다릴게요. 저는 그것만 살 거니까요.

- id: d-2105
  level: B2
  topic: Shopping
  title: Trying here, buying online
  voices: { Phoebe: female, Anton: male }
  sentences:
    - id: s-2105-00
      speaker: Phoebe
      english: Now that I know which backpack fits, I'll just order it online for less.
      korean: 어떤 배낭이 맞는지 알았으니까 인터넷에서 더 싸게 주문해야지.
    - id: s-2105-01
      speaker: Anton
      english: After that poor guy spent forty minutes adjusting the straps for you?
      korean: 저 직원이 40분이나 끈을 맞춰 줬는데?
    - id: s-2105-02
      speaker: Anton
      english: If everyone did that, there'd be nowhere left to try anything on.
      korean: 다들 그러면 뭘 직접 메 볼 데가 하나도 안 남을걸.
    - id: s-2105-03
      speaker: Phoebe
      english: Fine, you've guilt-tripped me into it, so I'll go back and buy it from him.
      korean: 알았어, 네가 하도 찔리게 하니까 돌아가서 그 직원한테 살게.
      notes:
        - phrase: guilt-tripped me into it
          meaning: 죄책감을 줘서 하게 만들었다
          explanation: 미안한 마음을 자극해 행동하게 한다는 구어예요. into 뒤에 하게 된 일이 와요.

- id: d-2106
  level: B2
  topic: Shopping
  title: The real cost of a cheap shirt
  voices: { Dara: female, Wes: male }
  sentences:
    - id: s-2106-00
      speaker: Wes
      english: I got five shirts for thirty dollars, so go ahead and congratulate me.
      korean: 셔츠 다섯 장을 30달러에 샀어. 어서 축하해 줘.
    - id: s-2106-01
      speaker: Dara
      english: I don't want to rain on your parade, but somebody had to sew those.
      korean: 찬물 끼얹고 싶진 않은데 그것도 누군가는 바느질해서 만든 거잖아.
      notes:
        - phrase: rain on your parade
          meaning: 찬물을 끼얹다
          explanation: 한창 들뜬 사람의 기분을 망친다는 뜻이에요.
    - id: s-2106-02
      speaker: Dara
      english: At that price, they can't possibly have been paid a living wage.
      korean: 그 값이면 먹고살 만한 임금을 받았을 리가 없어.
      notes:
        - phrase: a living wage
          meaning: 생활 임금
          explanation: 법정 최저 임금과 달리, 기본 생활을 꾸릴 수 있는 수준의 임금이에요.
    - id: s-2106-03
      speaker: Wes
      english: That's easy to say when you can afford eighty dollars for organic cotton.
      korean: 유기농 면에 80달러 쓸 형편이 되면 그런 말 하기 쉽지.
    - id: s-2106-04
      speaker: Wes
      english: Besides, plenty of expensive brands are made in the very same factories.
      korean: 게다가 비싼 브랜드도 똑같은 공장에서 만드는 경우가 많아.
    - id: s-2106-05
      speaker: Dara
      english: Fair enough, a high price is no guarantee that anyone's treated well.
      korean: 그건 그래. 비싸다고 대우가 좋다는 보장은 없지.
    - id: s-2106-06
      speaker: Dara
      english: I suppose what bothers me is treating clothes as if they were disposable.
      korean: 내가 걸리는 건 옷을 일회용품처럼 여기는 태도인 것 같아.
    - id: s-2106-07
      speaker: Wes
      english: You're preaching to the choir, since I wear mine until they fall apart.
      korean: 그건 나도 같은 생각이야. 난 해질 때까지 입으니까.
      notes:
        - phrase: preaching to the choir
          meaning: 이미 동의하는 사람을 설득하는
          explanation: 성가대에 설교한다는 말로, 설득할 필요가 없는 상대라는 뜻이에요.
    - id: s-2106-08
      speaker: Dara
      english: True, and I've got dresses with the tags still on, so I'll be quiet.
      korean: 하긴. 난 가격표도 안 뗀 원피스가 있으니까 조용히 할게.

- id: d-2107
  level: B2
  topic: Shopping
  title: Lining up at four in the morning
  voices: { Curtis: male, Mom: female }
  sentences:
    - id: s-2107-00
      speaker: Curtis
      english: If we're in line by four, we'll get the TV at sixty percent off.
      korean: 4시까지 줄 서면 텔레비전을 60퍼센트 할인가에 살 수 있어요.
    - id: s-2107-01
      speaker: Mom
      english: Sixty percent off a price they marked up last month for that very purpose.
      korean: 그러려고 지난달에 일부러 올려놓은 가격에서 60퍼센트겠지.
      notes:
        - phrase: marked up
          meaning: 값을 올려 매겼다
          explanation: 판매자가 가격을 올리는 것은 mark up, 내리는 것은 mark down이에요.
    - id: s-2107-02
      speaker: Curtis
      english: According to this price tracker, we'd still be saving about eighteen dollars.
      korean: 이 가격 추적 사이트를 보니까 그래도 18달러쯤은 아끼는데요.
    - id: s-2107-03
      speaker: Mom
      english: I will happily pay you eighteen dollars to let me sleep in.
      korean: 늦잠만 자게 해 주면 그 18달러 엄마가 기꺼이 줄게.
      notes:
        - phrase: sleep in
          meaning: 늦잠을 푹 자다
          explanation: 일부러 늦게까지 자는 것이에요. 실수로 못 일어난 것은 oversleep이에요.

- id: d-2108
  level: B2
  topic: Shopping
  title: Why the milk is at the back
  voices: { Manager: female, Trainee: male }
  sentences:
    - id: s-2108-00
      speaker: Trainee
      english: Wouldn't it be more convenient for customers if the milk were near the entrance?
      korean: 우유가 입구 근처에 있으면 손님들이 더 편하지 않을까요?
    - id: s-2108-01
      speaker: Manager
      english: It's partly because the trucks unload back there, but that's not the whole story.
      korean: 트럭이 뒤쪽에서 짐을 내리기 때문이기도 한데 그게 전부는 아니에요.
      notes:
        - phrase: not the whole story
          meaning: 그게 전부는 아닌
          explanation: 틀린 설명은 아니지만 다른 사정이 더 있다고 할 때 써요.
    - id: s-2108-02
      speaker: Manager
      english: On the way, people pass hundreds of things they had no intention of buying.
      korean: 가는 길에 살 생각도 없던 물건 수백 가지를 지나치게 되거든요.
    - id: s-2108-03
      speaker: Trainee
      english: So I take it the smell from the bakery isn't an accident either.
      korean: 그럼 빵 굽는 냄새도 우연이 아니겠네요.
      notes:
        - phrase: I take it
          meaning: ~라는 말이군요
          explanation: 들은 내용에서 짐작한 바를 확인할 때 문장 앞에 붙여요.
    - id: s-2108-04
      speaker: Manager
      english: Hardly anything is, right down to the speed of the background music.
      korean: 우연인 건 거의 없어요. 배경 음악 빠르기까지도요.
    - id: s-2108-05
      speaker: Manager
      english: Brands even pay a premium to have their products placed at eye level.
      korean: 업체들은 제품을 눈높이에 진열하려고 웃돈까지 내요.
    - id: s-2108-06
      speaker: Trainee
      english: Don't you ever feel that it borders on manipulation?
      korean: 사람을 조종하는 거나 다름없다는 생각은 안 드세요?
      notes:
        - phrase: borders on
          meaning: 거의 ~에 가깝다
          explanation: 경계에 닿아 있다는 말로, 대개 부정적인 명사와 함께 써요.
    - id: s-2108-07
      speaker: Manager
      english: Sometimes, which is why I got rid of the candy at two of the registers.
      korean: 가끔 들죠. 그래서 계산대 두 곳에서는 사탕을 치웠어요.
    - id: s-2108-08
      speaker: Trainee
      english: I imagine knowing all this makes you immune to impulse buys.
      korean: 이런 걸 다 아시니까 충동구매는 안 하시겠어요.
      notes:
        - phrase: impulse buys
          meaning: 충동구매
          explanation: 계획 없이 산 물건을 가리켜요. 동사로는 buy on impulse라고 해요.
    - id: s-2108-09
      speaker: Manager
      english: Far from it, and the only defense I've found is sticking to a list.
      korean: 전혀요. 제가 찾은 유일한 방어책은 적어 온 목록대로만 사는 거예요.

- id: d-2109
  level: B2
  topic: Shopping
  title: How old is this desk, really?
  voices: { Dealer: female, Alistair: male, Ken: male-2 }
  sentences:
    - id: s-2109-00
      speaker: Dealer
      english: That writing desk dates back to around eighteen ninety, and it's solid walnut.
      korean: 그 책상은 1890년경에 만들어졌고 호두나무 원목이에요.
      notes:
        - phrase: dates back to
          meaning: ~까지 거슬러 올라가다
          explanation: 만들어진 시기를 말하는 표현으로, 지금도 있는 물건이면 현재형을 써요.
    - id: s-2109-01
      speaker: Alistair
      english: It's exactly what I've been looking for, and I have to have it.
      korean: 제가 딱 찾던 거예요. 이건 꼭 사야겠어요.
    - id: s-2109-02
      speaker: Ken
      english: What happened to playing it cool, like we agreed in the car?
      korean: 차에서 약속한 대로 관심 없는 척하기로 한 건 어떻게 된 거야?
      notes:
        - phrase: playing it cool
          meaning: 태연한 척하는 것
          explanation: 속으로는 간절해도 티를 내지 않는다는 뜻이에요.
    - id: s-2109-03
      speaker: Ken
      english: I couldn't help noticing that the drawers are held together with modern screws.
      korean: 보다 보니 서랍이 요즘 나사로 고정돼 있던데요.
    - id: s-2109-04
      speaker: Dealer
      english: You have a good eye. The drawers were rebuilt about twenty years ago.
      korean: 눈썰미가 좋으시네요. 서랍은 20년쯤 전에 새로 짠 거예요.
      notes:
        - phrase: have a good eye
          meaning: 안목이 있다
          explanation: 시력이 아니라 가치나 차이를 알아보는 능력을 칭찬하는 말이에요.
    - id: s-2109-05
      speaker: Ken
      english: Shouldn't that be reflected in the price, given that it's not all original?
      korean: 전부 원래 것이 아니라면 가격에 반영돼야 하지 않을까요?
    - id: s-2109-06
      speaker: Dealer
      english: It already is, or I'd be asking closer to three thousand.
      korean: 이미 반영된 거예요. 아니면 3천 달러 가까이 불렀겠죠.
    - id: s-2109-07
      speaker: Alistair
      english: To be fair, I would prefer drawers that actually open and close.
      spoken: To be fair, I would prefer drawers that actually open and cloze.
      korean: 사실 나도 제대로 여닫히는 서랍이 더 좋긴 해.
    - id: s-2109-08
      speaker: Ken
      english: Whose side are you on? Could you at least include delivery?
      korean: 너 누구 편이야? 그럼 배송이라도 포함해 주시겠어요?
    - id: s-2109-09
      speaker: Dealer
      english: I'll do that much, mainly because you've had so little help.
      korean: 그 정도는 해 드릴게요. 혼자 애쓰시는 게 안쓰러워서요.

- id: d-2110
  level: B2
  topic: Shopping
  title: This dress has been worn
  voices: { Sabrina: female, Manager: male }
  sentences:
    - id: s-2110-00
      speaker: Sabrina
      english: Your colleague is refusing to refund this dress, even though the tag's still attached.
      korean: 가격표가 그대로 붙어 있는데도 직원분이 이 드레스 환불을 안 해 주네요.
    - id: s-2110-01
      speaker: Manager
      english: I'm not accusing you of anything, but it does appear to have been worn.
      korean: 손님을 의심하는 건 아닙니다만 착용한 흔적이 있어 보여서요.
      notes:
        - phrase: appear to have been
          meaning: ~된 것으로 보이다
          explanation: 과거의 일을 단정하지 않고 조심스럽게 지적할 때 써요.
    - id: s-2110-02
      speaker: Sabrina
      english: I may have walked around the house in it for a few minutes.
      korean: 집에서 몇 분 입고 돌아다니긴 했을 수도 있어요.
    - id: s-2110-03
      speaker: Manager
      english: There's a grass stain on the hem and a place card in the pocket.
      korean: 밑단에 풀물이 들어 있고 주머니에는 좌석 이름표가 있습니다.
    - id: s-2110-04
      speaker: Sabrina
      english: All right, I'll come clean. I wore it once, and I can't really afford it.
      korean: 알았어요, 솔직히 말할게요. 한 번 입었는데 사실 이걸 살 형편이 안 돼요.
      notes:
        - phrase: come clean
          meaning: 실토하다
          explanation: 숨기던 잘못을 털어놓을 때 써요. 내용은 about 뒤에 붙여요.
    - id: s-2110-05
      speaker: Manager
      english: I appreciate your saying so, but I can't pass it off as new.
      korean: 말씀해 주셔서 감사하지만 이걸 새 옷인 것처럼 팔 수는 없습니다.
      notes:
        - phrase: pass it off as
          meaning: ~인 것처럼 속이다
          explanation: 실제와 다른 것으로 믿게 한다는 뜻이에요. as 뒤에 가장하는 대상이 와요.
    - id: s-2110-06
      speaker: Manager
      english: There's a consignment shop nearby where you might get about half of it back.
      korean: 근처에 위탁 판매점이 있는데 거기서 절반쯤은 건지실 수 있을 거예요.
    - id: s-2110-07
      speaker: Sabrina
      english: That's kinder than I deserve, considering the fuss I just made.
      korean: 방금 제가 피운 소란을 생각하면 과분하게 친절하시네요.
    - id: s-2110-08
      speaker: Manager
      english: They also rent out formal wear, in case you're invited to anything else.
      korean: 또 초대받으실 일이 있으면 거기서 예복 대여도 합니다.

- id: d-2111
  level: B2
  topic: Shopping
  title: Custom curtains, three inches short
  voices: { Gordon: male, Designer: female }
  sentences:
    - id: s-2111-00
      speaker: Gordon
      english: The curtains finally arrived, and they stop three inches above the floor.
      korean: 커튼이 드디어 왔는데 바닥에서 3인치나 떠요.
    - id: s-2111-01
      speaker: Gordon
      english: My living room looks like it's wearing pants it has outgrown.
      korean: 거실이 작아진 바지를 입고 있는 것 같다니까요.
    - id: s-2111-02
      speaker: Designer
      english: I'm sorry to hear that. Let me pull up your order and see what happened.
      korean: 속상하셨겠어요. 주문 내역을 열어서 어떻게 된 건지 볼게요.
      notes:
        - phrase: pull up
          meaning: 화면에 띄우다
          explanation: 컴퓨터에서 기록이나 파일을 불러올 때 쓰는 표현이에요.
    - id: s-2111-03
      speaker: Designer
      english: They were made to ninety-three inches, which is the figure you gave us.
      korean: 93인치로 제작됐는데 고객님이 알려 주신 치수 그대로예요.
    - id: s-2111-04
      speaker: Gordon
      english: I measured from the top of the window, just as your assistant told me to.
      korean: 직원분이 하라는 대로 창문 맨 위에서부터 쟀는데요.
    - id: s-2111-05
      speaker: Designer
      english: Ah, it should have been from the rod, so we must have gotten our wires crossed.
      korean: 아, 커튼 봉에서부터 재셨어야 하는데 서로 말이 엇갈렸나 봅니다.
      notes:
        - phrase: gotten our wires crossed
          meaning: 서로 잘못 알아들었다
          explanation: 전화 혼선에서 온 말로, 누구 탓인지 따지지 않고 오해를 설명해요.
    - id: s-2111-06
      speaker: Gordon
      english: Either way, I've paid eight hundred dollars for something I can't use.
      korean: 어느 쪽이든 저는 쓰지도 못할 물건에 800달러를 냈어요.
    - id: s-2111-07
      speaker: Designer
      english: Custom orders are normally nonrefundable, as it says in the contract.
      korean: 계약서에 나와 있듯이 맞춤 주문은 원래 환불이 안 됩니다.
    - id: s-2111-08
      speaker: Gordon
      english: I'm aware of that, but I have her instructions right here in an email.
      korean: 그건 알지만 직원분이 안내한 내용이 여기 이메일에 그대로 있어요.
    - id: s-2111-09
      speaker: Designer
      english: So you do. Well, that puts things in a very different light.
      korean: 정말 그러네요. 그렇다면 이야기가 좀 달라지죠.
      notes:
        - phrase: So you do
          meaning: 정말 그렇네요
          explanation: 상대 말이 사실임을 막 확인하고 놀라며 인정하는 말이에요. So do you와 어순이 달라요.
    - id: s-2111-10
      speaker: Designer
      english: We could remake them from scratch, though that would take another six weeks.
      korean: 처음부터 다시 만들어 드릴 수 있는데 그러면 6주가 더 걸려요.
      notes:
        - phrase: from scratch
          meaning: 처음부터
          explanation: 이미 있는 것을 고치지 않고 아무것도 없는 데서 시작한다는 뜻이에요.
    - id: s-2111-11
      speaker: Gordon
      english: My in-laws arrive on the twentieth, and my mother-in-law misses nothing.
      korean: 20일에 처가 식구들이 오시는데 장모님은 뭐 하나 그냥 지나치시는 법이 없어요.
    - id: s-2111-12
      speaker: Designer
      english: Alternatively, we could add a band of darker fabric along the bottom by Friday.
      korean: 아니면 금요일까지 밑단에 더 진한 원단을 덧대 드릴 수도 있어요.
    - id: s-2111-13
      speaker: Gordon
      english: Wouldn't that look as though we were covering up a mistake?
      korean: 실수를 가린 것처럼 보이지 않을까요?
      notes:
        - phrase: covering up
          meaning: 감추는
          explanation: 잘못이나 흠을 남이 모르게 덮는다는 부정적인 느낌이 있어요.
    - id: s-2111-14
      speaker: Designer
      english: Believe it or not, some clients pay extra for exactly that look.
      korean: 믿기 어려우시겠지만 일부러 돈을 더 내고 그렇게 하는 분들도 계세요.
    - id: s-2111-15
      speaker: Gordon
      english: I'm willing to try it, on the condition that you'll remake them if I hate it.
      korean: 마음에 안 들면 다시 만들어 주신다는 조건이라면 해 볼게요.
    - id: s-2111-16
      speaker: Designer
      english: Agreed, and this time I'll come and take the measurements myself.
      korean: 좋습니다. 이번에는 제가 직접 가서 치수를 잴게요.

- id: d-2112
  level: B2
  topic: Shopping
  title: Sneakers gone in nine seconds
  voices: { Jalen: male, Mira: female }
  sentences:
    - id: s-2112-00
      speaker: Jalen
      english: I clicked the instant the sneakers went on sale, and they were already gone.
      korean: 운동화 판매가 열리자마자 눌렀는데 벌써 품절이었어.
    - id: s-2112-01
      speaker: Mira
      english: You never stood a chance against resellers running automated software.
      korean: 자동 프로그램 돌리는 되팔이들한테는 애초에 상대가 안 됐어.
      notes:
        - phrase: never stood a chance
          meaning: 애초에 승산이 없었다
          explanation: 처음부터 이길 수 없는 싸움이었다는 뜻이에요. 상대는 against 뒤에 와요.
    - id: s-2112-02
      speaker: Jalen
      english: They're listed at triple the price now, and I'm ashamed to say I'm tempted.
      korean: 지금 세 배 가격에 올라와 있는데 부끄럽지만 솔깃해.
    - id: s-2112-03
      speaker: Mira
      english: Wait until the hype dies down, or you'll just be rewarding them for it.
      korean: 열기가 식을 때까지 기다려. 안 그러면 걔들 좋은 일만 시키는 거야.
      notes:
        - phrase: the hype dies down
          meaning: 과열된 관심이 식다
          explanation: hype는 실제 가치보다 부풀려진 화제성을, die down은 차츰 잦아드는 것을 말해요.

- id: d-2113
  level: B2
  topic: Shopping
  title: Are you on commission?
  voices: { Ingrid: female, Salesman: male }
  sentences:
    - id: s-2113-00
      speaker: Ingrid
      english: Before you recommend a camera, may I ask whether you work on commission?
      korean: 카메라 추천해 주시기 전에 혹시 판매 수당을 받으시는지 여쭤봐도 될까요?
      notes:
        - phrase: work on commission
          meaning: 판매 수당을 받고 일하다
          explanation: 판 금액의 일정 비율을 보수로 받는다는 뜻이에요. 뒷돈이라는 느낌은 없어요.
    - id: s-2113-01
      speaker: Salesman
      english: I do, so feel free to treat everything I say with suspicion.
      korean: 받습니다. 그러니 제 말은 얼마든지 의심하면서 들으세요.
    - id: s-2113-02
      speaker: Ingrid
      english: I was leaning toward this professional model, mainly for pictures of my grandchildren.
      korean: 주로 손주들 찍으려고 하는데 이 전문가용 쪽으로 마음이 기울었어요.
      notes:
        - phrase: leaning toward
          meaning: ~쪽으로 마음이 기운
          explanation: 아직 결정하진 않았지만 더 끌리는 쪽을 말할 때 써요.
    - id: s-2113-03
      speaker: Salesman
      english: As much as I'd love to sell you that, it would be complete overkill.
      korean: 저야 그걸 팔고 싶지만 그 용도로는 너무 과해요.
      notes:
        - phrase: overkill
          meaning: 필요 이상으로 과한 것
          explanation: 목적에 비해 장비나 노력이 지나칠 때 관사 없이 써요.
    - id: s-2113-04
      speaker: Salesman
      english: It's so heavy that you'd most likely end up leaving it at home.
      korean: 너무 무거워서 십중팔구 집에 두고 다니시게 될 거예요.
    - id: s-2113-05
      speaker: Ingrid
      english: You do realize you're talking yourself out of a sizable paycheck?
      korean: 지금 그 말씀으로 꽤 큰 수당을 날리고 계신 건 아시죠?
    - id: s-2113-06
      speaker: Salesman
      english: If you return it in a month, they take the commission back anyway.
      korean: 한 달 뒤에 반품하시면 어차피 수당도 도로 가져가요.
    - id: s-2113-07
      speaker: Salesman
      english: This one costs a third as much and can keep up with a running toddler.
      korean: 이건 값이 3분의 1인데 뛰어다니는 아이도 놓치지 않고 찍어요.
    - id: s-2113-08
      speaker: Ingrid
      english: That's really all I'm after, so let me take a few test shots with it.
      korean: 제가 원하는 건 그게 전부니까 그걸로 몇 장 시험 삼아 찍어 볼게요.

- id: d-2114
  level: B2
  topic: Shopping
  title: Only twelve left on the livestream
  voices: { Yeji: female, Connor: male }
  sentences:
    - id: s-2114-00
      speaker: Yeji
      english: Quick, hand me my wallet, because there are only twelve steam mops left.
      korean: 빨리 내 지갑 좀 줘. 스팀 청소기가 열두 개밖에 안 남았대.
    - id: s-2114-01
      speaker: Connor
      english: There were only twelve left when I walked past half an hour ago.
      korean: 30분 전에 내가 지나갈 때도 열두 개 남았었어.
    - id: s-2114-02
      speaker: Yeji
      english: The host swears they'll never be able to offer this price again.
      korean: 진행자가 이 가격은 다시는 없을 거라고 장담한단 말이야.
    - id: s-2114-03
      speaker: Connor
      english: The whole point of that countdown is to keep you from thinking it through.
      korean: 저 카운트다운은 차분히 생각 못 하게 하려고 있는 거야.
      notes:
        - phrase: thinking it through
          meaning: 끝까지 따져 보는 것
          explanation: through가 붙으면 결과까지 충분히 생각한다는 뜻이 돼요.
    - id: s-2114-04
      speaker: Yeji
      english: Give me some credit. I'm not the type to fall for cheap tricks.
      korean: 날 좀 믿어 봐. 나 그런 뻔한 수법에 넘어가는 사람 아니야.
      notes:
        - phrase: Give me some credit
          meaning: 날 너무 얕보지 마
          explanation: 여기서 credit은 신용 거래가 아니라 능력에 대한 인정이에요.
    - id: s-2114-05
      speaker: Connor
      english: We have a closet containing an egg cooker and forty pounds of dried seaweed.
      korean: 우리 집 벽장에 달걀 찜기랑 마른미역 40파운드가 들어 있거든.
    - id: s-2114-06
      speaker: Yeji
      english: I admit I got a bit carried away with the seaweed.
      korean: 미역은 내가 좀 흥분해서 지른 거 인정해.
    - id: s-2114-07
      speaker: Connor
      english: Just sleep on it, and if you still want it tomorrow, I'll pay the difference.
      korean: 하룻밤만 생각해 봐. 내일도 사고 싶으면 차액은 내가 낼게.
      notes:
        - phrase: sleep on it
          meaning: 하룻밤 자며 생각하다
          explanation: 결정을 다음 날로 미루고 생각해 보라고 권할 때 써요.
    - id: s-2114-08
      speaker: Yeji
      english: Oh, look at that, they've miraculously found another two hundred in the warehouse.
      korean: 어머, 저것 봐. 창고에서 기적처럼 200개를 더 찾았대.

- id: d-2115
  level: B2
  topic: Shopping
  title: What does eco-friendly mean here?
  voices: { Tobias: male, Clerk: female }
  sentences:
    - id: s-2115-00
      speaker: Tobias
      english: This detergent claims to be eco-friendly, but is there anything to back that up?
      korean: 이 세제는 친환경이라고 하는데 그걸 뒷받침할 근거가 있나요?
      notes:
        - phrase: back that up
          meaning: 그것을 뒷받침하다
          explanation: 주장에 증거를 댄다는 뜻이에요. 자료를 백업한다는 뜻만 있는 게 아니에요.
    - id: s-2115-01
      speaker: Clerk
      english: Between you and me, it's the regular formula with a leaf on the bottle.
      korean: 우리끼리 얘긴데 일반 제품이랑 성분은 같고 병에 나뭇잎만 그려 넣은 거예요.
      notes:
        - phrase: Between you and me
          meaning: 우리끼리 얘긴데
          explanation: 다른 데 옮기지 말라는 뜻으로 솔직한 말 앞에 붙여요.
    - id: s-2115-02
      speaker: Clerk
      english: The plain one on the bottom shelf is the only one that's independently certified.
      korean: 맨 아래 칸의 수수한 제품이 유일하게 외부 인증을 받은 거예요.
    - id: s-2115-03
      speaker: Tobias
      english: I'd have walked right past it, so I'll swap this one for that.
      korean: 그냥 지나칠 뻔했네요. 이건 놓고 그걸로 바꿀게요.

- id: d-2116
  level: B2
  topic: Shopping
  title: A recalled space heater
  voices: { Maureen: female, Clerk: male }
  sentences:
    - id: s-2116-00
      speaker: Maureen
      english: I got a notice saying this heater has been recalled as a fire hazard.
      korean: 이 히터가 화재 위험으로 리콜됐다는 통지를 받았어요.
      notes:
        - phrase: a fire hazard
          meaning: 화재 위험 요소
          explanation: hazard는 사고를 일으킬 수 있는 물건이나 상태예요. health hazard처럼도 써요.
    - id: s-2116-01
      speaker: Clerk
      english: Yes, apparently it can fail to shut off when it's tipped over.
      korean: 네, 넘어졌을 때 전원이 안 꺼지는 경우가 있다고 합니다.
    - id: s-2116-02
      speaker: Maureen
      english: It's been running next to my father's bed all winter, which I find terrifying.
      korean: 겨우내 아버지 침대 옆에 틀어 놨는데 생각만 해도 아찔해요.
    - id: s-2116-03
      speaker: Maureen
      english: The recall is dated November, so why am I only hearing about it now?
      korean: 리콜 날짜는 11월이던데 왜 저는 이제야 알게 된 거죠?
    - id: s-2116-04
      speaker: Clerk
      english: Online buyers were emailed, but in-store purchases seem to have slipped through the cracks.
      korean: 온라인 구매자께는 메일이 갔는데 매장 구매 건은 누락된 것 같습니다.
      notes:
        - phrase: slipped through the cracks
          meaning: 누락됐다
          explanation: 절차의 빈틈 때문에 아무도 챙기지 못한 일에 써요.
    - id: s-2116-05
      speaker: Maureen
      english: I realize it's not your fault personally, but that's simply not good enough.
      korean: 직원분 개인 잘못이 아닌 건 알지만 그걸로 넘어갈 일은 아니죠.
    - id: s-2116-06
      speaker: Clerk
      english: I couldn't agree more, and you're entitled to a full refund, of course.
      korean: 전적으로 맞는 말씀이고 물론 전액 환불받으실 수 있습니다.
      notes:
        - phrase: entitled to
          meaning: ~을 받을 권리가 있는
          explanation: 호의가 아니라 규정이나 법에 따라 당연히 받는 것에 써요.
    - id: s-2116-07
      speaker: Maureen
      english: I'm less concerned about the money than about whoever's still using one.
      korean: 돈보다도 아직 이걸 쓰고 있을 사람들이 걱정이에요.
    - id: s-2116-08
      speaker: Clerk
      english: I'll put a sign at the entrance today and raise it with the head office.
      korean: 오늘 입구에 안내문을 붙이고 본사에도 문제를 제기하겠습니다.

- id: d-2117
  level: B2
  topic: Shopping
  title: A closet for a life I don't have
  voices: { Stylist: male, Adaeze: female }
  sentences:
    - id: s-2117-00
      speaker: Stylist
      english: Before we buy anything, walk me through what a typical week looks like.
      korean: 뭘 사기 전에 평소 일주일을 어떻게 보내시는지 차근차근 말씀해 주세요.
      notes:
        - phrase: walk me through
          meaning: 차근차근 설명해 주다
          explanation: 과정을 처음부터 순서대로 알려 달라고 할 때 써요.
    - id: s-2117-01
      speaker: Adaeze
      english: I work from home, walk the dog, and go out maybe twice a month.
      korean: 재택근무하고 개 산책시키고, 외출은 한 달에 두 번쯤 해요.
    - id: s-2117-02
      speaker: Stylist
      english: And yet everything you've picked out so far belongs at a cocktail party.
      korean: 그런데 지금까지 고르신 건 전부 칵테일파티에나 입을 옷이네요.
    - id: s-2117-03
      speaker: Adaeze
      english: I suppose I keep shopping for the person I'd like to be.
      korean: 제가 되고 싶은 사람 옷을 자꾸 사나 봐요.
    - id: s-2117-04
      speaker: Stylist
      english: Most people do, and then they live in the same stretched-out sweatshirt.
      korean: 대부분 그러세요. 그러고는 늘어난 맨투맨 하나만 입고 살죠.
      notes:
        - phrase: sweatshirt
          meaning: 맨투맨 티셔츠
          explanation: "'맨투맨'은 한국식 이름이라 영어로는 옷을 뜻하지 않아요."
    - id: s-2117-05
      speaker: Stylist
      english: My rule of thumb is to spend the most on whatever you wear most often.
      korean: 제 나름의 원칙은 제일 자주 입는 옷에 제일 많이 쓰는 거예요.
      notes:
        - phrase: rule of thumb
          meaning: 경험에서 나온 대략의 기준
          explanation: 엄밀하진 않아도 대체로 들어맞는 실용적인 기준을 말해요.
    - id: s-2117-06
      speaker: Adaeze
      english: So you're telling me to splurge on a raincoat for walking the dog.
      korean: 그러니까 개 산책용 비옷에 큰돈을 쓰라는 말씀이네요.
      notes:
        - phrase: splurge on
          meaning: ~에 큰맘 먹고 돈을 쓰다
          explanation: 평소보다 사치를 부린다는 뜻으로, 꼭 비난하는 말은 아니에요.
    - id: s-2117-07
      speaker: Stylist
      english: I am, and it'll cost you less per wear than anything with sequins.
      korean: 맞아요. 입는 횟수로 따지면 반짝이 달린 어떤 옷보다도 싸게 먹혀요.
    - id: s-2117-08
      speaker: Adaeze
      english: All right, put these back, and let's start over in the coat section.
      korean: 알겠어요, 이것들은 도로 갖다 놓고 외투 코너에서 다시 시작하죠.

- id: d-2118
  level: B2
  topic: Shopping
  title: The hardware store is closing
  voices: { Lucille: female, Owner: male }
  sentences:
    - id: s-2118-00
      speaker: Lucille
      english: I saw the sign in the window, and I was hoping it was a sales gimmick.
      korean: 창문에 붙은 안내문 봤어요. 그냥 손님 끌려는 상술이길 바랐는데요.
      notes:
        - phrase: a sales gimmick
          meaning: 눈길을 끌려는 상술
          explanation: gimmick은 실속 없이 관심만 끌려는 장치를 낮잡아 부르는 말이에요.
    - id: s-2118-01
      speaker: Owner
      english: I'm afraid it's real. After thirty-eight years, we're calling it a day.
      korean: 안타깝게도 진짜예요. 38년 만에 그만 접으려고요.
      notes:
        - phrase: calling it a day
          meaning: 그만 접는
          explanation: 하루 일을 마칠 때도, 오래 해 온 일을 그만둘 때도 써요.
    - id: s-2118-02
      speaker: Lucille
      english: Was it the big chain that opened out by the highway?
      korean: 고속도로 옆에 생긴 대형 체인점 때문이에요?
    - id: s-2118-03
      speaker: Owner
      english: We held our own against them, but we couldn't compete with overnight delivery.
      korean: 거기하고는 그럭저럭 맞섰는데 익일 배송은 못 당하겠더라고요.
      notes:
        - phrase: held our own
          meaning: 밀리지 않고 버텼다
          explanation: 더 강한 상대와 겨루면서도 자기 자리를 지켰다는 뜻이에요.
    - id: s-2118-04
      speaker: Owner
      english: Then the landlord raised the rent, and that was the last straw.
      korean: 그러다 건물주가 임대료를 올렸고 그게 결정타였죠.
      notes:
        - phrase: the last straw
          meaning: 더는 못 버티게 한 마지막 일
          explanation: 짐을 잔뜩 진 낙타가 지푸라기 하나에 쓰러진다는 속담에서 왔어요.
    - id: s-2118-05
      speaker: Lucille
      english: I feel terrible, because I can't remember the last time I came in.
      korean: 너무 죄송하네요. 마지막으로 온 게 언제인지 기억도 안 나요.
    - id: s-2118-06
      speaker: Owner
      english: It was two springs ago, for a washer for your kitchen faucet.
      korean: 재작년 봄이었어요. 부엌 수도꼭지 패킹 사러 오셨죠.
    - id: s-2118-07
      speaker: Lucille
      english: You spent half an hour showing me how to install a forty-cent part.
      korean: 40센트짜리 부품 끼우는 법을 30분이나 가르쳐 주셨잖아요.
    - id: s-2118-08
      speaker: Owner
      english: Which might go some way toward explaining why I'm going out of business.
      korean: 제가 왜 문을 닫는지 그걸로 어느 정도 설명이 되겠네요.
    - id: s-2118-09
      speaker: Lucille
      english: I guess we all took it for granted that you'd always be here.
      korean: 다들 사장님이 늘 여기 계실 거라고 당연하게 여겼나 봐요.
      notes:
        - phrase: took it for granted
          meaning: 당연하게 여겼다
          explanation: it은 자리만 채우고, 당연시한 내용은 뒤의 that절에 나와요.
    - id: s-2118-10
      speaker: Owner
      english: Don't be too hard on yourself, since I order my dog food online, too.
      korean: 너무 자책하지 마세요. 저도 개 사료는 인터넷으로 시켜요.
    - id: s-2118-11
      speaker: Lucille
      english: Have you given any thought to what you'll do with yourself afterward?
      korean: 그만두신 뒤에 뭘 하실지는 생각해 보셨어요?
    - id: s-2118-12
      speaker: Owner
      english: My wife has a list of repairs I've been putting off since the nineties.
      korean: 제가 90년대부터 미뤄 온 집수리 목록을 아내가 갖고 있어요.
    - id: s-2118-13
      speaker: Lucille
      english: Well, I'll take this ladder, and I insist on paying full price.
      korean: 그럼 이 사다리 살게요. 꼭 정가로 내고 싶어요.
      notes:
        - phrase: insist on
          meaning: 꼭 ~하겠다고 하다
          explanation: 상대가 사양해도 뜻을 굽히지 않을 때 써요. on 뒤에는 ing형이 와요.
    - id: s-2118-14
      speaker: Owner
      english: That's kind, but with your ceilings, the shorter one is all you need.
      korean: 마음은 고맙지만 그 댁 천장 높이면 짧은 걸로 충분해요.
    - id: s-2118-15
      speaker: Lucille
      english: You're doing it again, you know. Just let me overpay for once.
      korean: 또 그러신다. 한 번만이라도 돈 좀 더 내게 해 주세요.
    - id: s-2118-16
      speaker: Owner
      english: Have it your way, but I'm carrying it out to the car.
      korean: 정 그러시면 그렇게 하세요. 대신 차까지는 제가 들어다 드릴게요.

- id: d-2119
  level: B2
  topic: Shopping
  title: Forty-five dollars for a mug
  voices: { Shopper: male, Potter: female }
  sentences:
    - id: s-2119-00
      speaker: Shopper
      english: No offense, but how do you justify charging forty-five dollars for a mug?
      korean: 기분 나쁘게 듣진 마시고요, 머그잔 하나에 45달러를 받는 이유가 뭔가요?
    - id: s-2119-01
      speaker: Potter
      english: None taken. Each one takes three weeks, and one in five cracks in the kiln.
      korean: 괜찮아요. 하나에 3주가 걸리고 다섯 개 중 하나는 가마에서 깨지거든요.
      notes:
        - phrase: None taken
          meaning: 기분 안 나빠요
          explanation: No offense에 대한 정해진 대답으로, No offense taken을 줄인 말이에요.
    - id: s-2119-02
      speaker: Potter
      english: Once you factor in clay and booth fees, I barely make minimum wage.
      korean: 흙값하고 부스 비용까지 따지면 최저 임금도 겨우 벌어요.
      notes:
        - phrase: factor in
          meaning: 계산에 넣다
          explanation: 비용이나 시간을 따질 때 어떤 요소를 빼놓지 않고 고려한다는 뜻이에요.
    - id: s-2119-03
      speaker: Shopper
      english: I was about to offer you thirty, so I'm glad I asked first.
      korean: 30달러에 달라고 하려던 참이었는데 먼저 여쭤보길 잘했네요.

- id: d-2120
  level: B2
  topic: Shopping
  title: Choosing a wedding registry
  voices: { Consultant: male-2, Farah: female, Neil: male }
  sentences:
    - id: s-2120-00
      speaker: Consultant
      english: Just scan whatever catches your eye, and it'll be added to your registry.
      korean: 눈에 드는 건 뭐든 찍으시면 결혼 선물 목록에 올라갑니다.
      notes:
        - phrase: registry
          meaning: 받고 싶은 선물 목록
          explanation: 미국에서는 결혼이나 출산을 앞두고 매장에 목록을 등록하면 하객이 거기서 골라 선물해요.
    - id: s-2120-01
      speaker: Farah
      english: I still find it slightly awkward to tell people what to buy us.
      korean: 사람들한테 뭘 사 달라고 정해 주는 게 아직도 좀 민망해요.
    - id: s-2120-02
      speaker: Consultant
      english: Think of it as doing them a favor, since it takes the guesswork out.
      korean: 고민을 덜어 드리는 거니까 오히려 배려라고 생각하세요.
    - id: s-2120-03
      speaker: Neil
      english: In that spirit, I've just added a nine-hundred-dollar pizza oven.
      korean: 그런 뜻에서 방금 900달러짜리 피자 화덕을 추가했어요.
    - id: s-2120-04
      speaker: Farah
      english: Neil, half our friends are graduate students who can barely make rent.
      korean: 닐, 우리 친구 절반은 월세도 겨우 내는 대학원생이야.
    - id: s-2120-05
      speaker: Consultant
      english: A few big-ticket items are fine, because guests can go in on them together.
      korean: 하객들이 돈을 모아서 살 수도 있으니 고가품 몇 개는 괜찮습니다.
      notes:
        - phrase: big-ticket items
          meaning: 고가 상품
          explanation: 여기서 ticket은 가격표예요. 가전이나 가구처럼 값이 큰 물건을 말해요.
    - id: s-2120-06
      speaker: Farah
      english: My mother will be horrified if we don't ask for proper china.
      korean: 제대로 된 그릇 세트를 안 넣으면 저희 엄마가 기겁하실 거예요.
    - id: s-2120-07
      speaker: Neil
      english: Hers has been gathering dust in a cabinet for thirty years.
      korean: 어머님 그릇은 30년째 장식장에서 먼지만 쌓이고 있잖아.
      notes:
        - phrase: gathering dust
          meaning: 쓰지 않고 방치된
          explanation: 사 놓고 오래 안 쓰는 물건을 주어로 해서 말해요.
    - id: s-2120-08
      speaker: Farah
      english: Then let's skip the china and make sure there's plenty under fifty dollars.
      korean: 그럼 그릇 세트는 빼고 50달러 안 되는 걸 넉넉히 넣어 두자.

- id: d-2121
  level: B2
  topic: Shopping
  title: The same razor in pink
  voices: { Gwen: female, Omar: male }
  sentences:
    - id: s-2121-00
      speaker: Gwen
      english: These razors are identical apart from the color, yet the pink ones cost two dollars more.
      korean: 이 면도기들은 색깔만 빼면 똑같은데 분홍색이 2달러 더 비싸.
    - id: s-2121-01
      speaker: Omar
      english: Surely there's more to it than that, like a different blade or something.
      korean: 설마 그것뿐이겠어? 날이 다르다든가 뭔가 있겠지.
      notes:
        - phrase: there's more to it
          meaning: 그게 다가 아니다
          explanation: 겉으로 보이는 것 말고 다른 이유가 있을 거라는 뜻이에요.
    - id: s-2121-02
      speaker: Gwen
      english: I've compared the packages word for word, so I'm buying the blue ones on principle.
      korean: 포장 문구를 한 자 한 자 비교해 봤어. 괘씸해서라도 파란 걸 살 거야.
      notes:
        - phrase: on principle
          meaning: 원칙상, 소신 때문에
          explanation: 이득보다 신념 때문에 한다는 뜻이에요. '이론상'이라는 in principle과 달라요.

- id: d-2122
  level: B2
  topic: Shopping
  title: Aisles too narrow for a wheelchair
  voices: { Desmond: male, Manager: female }
  sentences:
    - id: s-2122-00
      speaker: Desmond
      english: Do you have a minute? I can't get my wheelchair past your holiday displays.
      korean: 잠깐 시간 되세요? 연말 진열대 때문에 휠체어가 지나갈 수가 없어요.
    - id: s-2122-01
      speaker: Manager
      english: I'm so sorry. Tell me what you need, and I'll have someone bring it over.
      korean: 정말 죄송합니다. 필요한 걸 말씀해 주시면 직원이 가져다드리게 할게요.
    - id: s-2122-02
      speaker: Desmond
      english: I know you mean well, but that's not really the point.
      korean: 좋은 뜻으로 하시는 말씀인 건 알지만 그게 핵심은 아니에요.
      notes:
        - phrase: mean well
          meaning: 좋은 뜻에서 하다
          explanation: 의도는 좋지만 도움이 되지는 않는다는 말을 꺼낼 때 자주 써요.
    - id: s-2122-03
      speaker: Desmond
      english: I'd like to browse and change my mind in private, like anybody else.
      korean: 저도 남들처럼 혼자 둘러보고 마음도 바꾸고 하고 싶거든요.
      notes:
        - phrase: browse
          meaning: 둘러보다
          explanation: 살 것을 정하지 않고 천천히 구경한다는 뜻으로, 인터넷 밖에서도 써요.
    - id: s-2122-04
      speaker: Manager
      english: Of course you would, and I'm embarrassed that it never crossed my mind.
      korean: 당연히 그러시죠. 그 생각을 못 했다니 부끄럽네요.
      notes:
        - phrase: never crossed my mind
          meaning: 전혀 생각하지 못했다
          explanation: 생각이 머리를 스치지도 않았다는 말로, 주어는 사람이 아니라 그 생각이에요.
    - id: s-2122-05
      speaker: Manager
      english: We were so focused on fitting everything in that we overlooked the obvious.
      korean: 물건을 다 들여놓는 데만 신경 쓰다가 당연한 걸 놓쳤어요.
    - id: s-2122-06
      speaker: Desmond
      english: For what it's worth, I just watched a woman with a stroller give up and leave.
      korean: 참고로 방금 유모차 끌고 온 분도 포기하고 나가시더라고요.
    - id: s-2122-07
      speaker: Manager
      english: Would you be willing to point out the worst spots while I move things?
      korean: 제가 물건을 옮기는 동안 제일 심한 곳을 짚어 주실 수 있을까요?
    - id: s-2122-08
      speaker: Desmond
      english: Gladly, and I'd suggest we start with that enormous reindeer.
      korean: 그러죠. 저 거대한 순록부터 치우는 게 좋겠어요.

- id: d-2123
  level: B2
  topic: Shopping
  title: A bargain until customs
  voices: { Seojun: male, Hallie: female }
  sentences:
    - id: s-2123-00
      speaker: Seojun
      english: The coat I ordered from Italy is being held until I pay the import duty.
      korean: 이탈리아에서 직구한 코트가 관세를 낼 때까지 묶여 있대.
    - id: s-2123-01
      speaker: Hallie
      english: Doesn't that defeat the purpose of ordering it from overseas in the first place?
      korean: 그러면 애초에 해외에서 주문한 의미가 없어지는 거 아니야?
      notes:
        - phrase: defeat the purpose
          meaning: 본래 취지를 무색하게 하다
          explanation: 어떤 일 때문에 처음 의도한 이점이 사라질 때 써요.
    - id: s-2123-02
      speaker: Seojun
      english: All told, I'll have waited five weeks to save a grand total of six dollars.
      korean: 다 따져 보면 무려 6달러를 아끼려고 5주를 기다린 셈이야.

- id: d-2124
  level: B2
  topic: Shopping
  title: They canceled my twelve-dollar laptop
  voices: { Quentin: male, Agent: female }
  sentences:
    - id: s-2124-00
      speaker: Quentin
      english: You confirmed my order for a laptop and then canceled it without any explanation.
      korean: 노트북 주문을 확인까지 해 놓고 아무 설명 없이 취소하셨더라고요.
    - id: s-2124-01
      speaker: Agent
      english: It was mistakenly listed at twelve dollars rather than twelve hundred.
      korean: 1,200달러짜리가 실수로 12달러로 올라가 있었습니다.
    - id: s-2124-02
      speaker: Quentin
      english: Be that as it may, aren't you obligated to honor the advertised price?
      korean: 그렇다고 해도 광고한 가격대로 팔 의무가 있지 않나요?
      notes:
        - phrase: honor the advertised price
          meaning: 광고한 가격을 지키다
          explanation: honor는 동사로 약속, 쿠폰, 계약을 그대로 이행한다는 뜻이에요.
    - id: s-2124-03
      speaker: Agent
      english: Our terms reserve the right to cancel orders in the event of an obvious error.
      korean: 약관상 명백한 오류가 있을 때는 주문을 취소할 수 있게 되어 있습니다.
      notes:
        - phrase: reserve the right to
          meaning: ~할 권리를 가지다
          explanation: 약관이나 안내문에서 필요하면 그렇게 할 수 있다고 미리 밝히는 문구예요.
    - id: s-2124-04
      speaker: Quentin
      english: How was I supposed to know it wasn't just a very generous promotion?
      korean: 그냥 아주 통 큰 할인 행사가 아니란 걸 제가 어떻게 알았겠어요?
    - id: s-2124-05
      speaker: Agent
      english: I might find that more convincing if you hadn't ordered thirty of them.
      korean: 서른 대를 주문하지 않으셨다면 그 말씀이 좀 더 설득력 있었을 텐데요.
    - id: s-2124-06
      speaker: Quentin
      english: I come from a large family, but I see what you're getting at.
      korean: 저희가 대가족이긴 한데 무슨 말씀인지는 알겠어요.
      notes:
        - phrase: what you're getting at
          meaning: 무슨 말을 하려는지
          explanation: get at은 직접 말하지 않고 넌지시 뜻을 비친다는 표현이에요.
    - id: s-2124-07
      speaker: Agent
      english: What I can offer is a twenty-five-dollar voucher for the inconvenience.
      korean: 불편을 드린 점에 대해 25달러 쿠폰은 드릴 수 있습니다.
    - id: s-2124-08
      speaker: Quentin
      english: I'll accept that, provided the original charge is refunded by the end of the week.
      korean: 원래 결제한 금액이 이번 주 안에 환불된다면 그걸 받을게요.

- id: d-2125
  level: B2
  topic: Shopping
  title: Is the pricier stroller safer?
  voices: { Salesman: male-2, Talia: female, Ruben: male }
  sentences:
    - id: s-2125-00
      speaker: Salesman
      english: This one's fourteen hundred, but you can't put a price on your child's safety.
      korean: 이건 1,400달러인데 아이 안전은 돈으로 따질 수 없잖아요.
      notes:
        - phrase: put a price on
          meaning: ~에 값을 매기다
          explanation: 주로 can't와 함께 써서 돈보다 소중하다는 뜻을 나타내요.
    - id: s-2125-01
      speaker: Talia
      english: Are you implying that the three-hundred-dollar one you also sell is unsafe?
      korean: 여기서 같이 파시는 300달러짜리는 위험하다는 말씀인가요?
    - id: s-2125-02
      speaker: Salesman
      english: Well, no, they all have to meet the same federal standards.
      korean: 아, 그건 아닙니다. 전부 같은 연방 기준을 통과해야 하니까요.
    - id: s-2125-03
      speaker: Talia
      english: Then what exactly would we be getting for the extra eleven hundred?
      korean: 그럼 1,100달러를 더 내면 정확히 뭐가 좋아지는 거죠?
    - id: s-2125-04
      speaker: Salesman
      english: Smoother suspension, a leather handle, and it holds its value remarkably well.
      korean: 승차감이 더 부드럽고 손잡이가 가죽이고, 중고 가격도 잘 안 떨어집니다.
      notes:
        - phrase: holds its value
          meaning: 값이 잘 안 떨어지다
          explanation: 차나 시계처럼 되팔 때도 제값을 받는 물건에 써요.
    - id: s-2125-05
      speaker: Ruben
      english: I have to admit, practically every parent on our block has this one.
      korean: 솔직히 우리 동네 부모들은 거의 다 이거 끌고 다니긴 해.
    - id: s-2125-06
      speaker: Talia
      english: Since when do we care about keeping up with the Joneses?
      korean: 우리가 언제부터 남들 하는 대로 따라 하는 데 신경 썼어?
      notes:
        - phrase: keeping up with the Joneses
          meaning: 남들만큼 갖추려고 애쓰는 것
          explanation: 이웃에게 뒤지지 않으려고 하는 과시 소비를 꼬집는 관용구예요.
    - id: s-2125-07
      speaker: Talia
      english: Try folding it with one hand while you're holding this bag like a baby.
      korean: 이 가방을 아기처럼 안고 한 손으로 접어 봐.
    - id: s-2125-08
      speaker: Ruben
      english: I can't even find the button, and I seem to have dropped the baby.
      korean: 버튼도 못 찾겠고 아기는 이미 떨어뜨린 것 같아.
    - id: s-2125-09
      speaker: Salesman
      english: The cheaper one does fold with one hand, so let me go get it.
      korean: 저렴한 쪽은 한 손으로 접히니까 가져와 보겠습니다.

- id: d-2126
  level: B2
  topic: Shopping
  title: Not allowed to buy the watch
  voices: { Associate: female, Bernard: male }
  sentences:
    - id: s-2126-00
      speaker: Associate
      english: That model is reserved for clients who have an established purchase history with us.
      korean: 그 모델은 저희 매장에서 구매 실적이 있는 고객님께만 판매하고 있습니다.
    - id: s-2126-01
      speaker: Bernard
      english: Let me get this straight. I have to buy watches I don't want first?
      korean: 제가 제대로 이해한 건지 볼게요. 원하지도 않는 시계부터 사야 한다고요?
      notes:
        - phrase: get this straight
          meaning: 확실히 짚고 넘어가다
          explanation: 믿기 어려운 말을 듣고 요점을 되물을 때 Let me 뒤에 붙여요.
    - id: s-2126-02
      speaker: Associate
      english: We prefer to think of it as building a relationship with the brand.
      korean: 저희는 브랜드와 관계를 쌓아 가는 과정이라고 말씀드리고 있습니다.
    - id: s-2126-03
      speaker: Bernard
      english: I'm not prepared to jump through hoops just to hand over my own money.
      korean: 내 돈 내겠다는데 그런 까다로운 조건까지 맞출 생각은 없어요.
      notes:
        - phrase: jump through hoops
          meaning: 까다로운 절차를 다 거치다
          explanation: 서커스의 고리 넘기에서 온 말로, 불필요한 요구에 대한 불만이 담겨 있어요.

- id: d-2127
  level: B2
  topic: Shopping
  title: Three weeks to choose a kettle
  voices: { Harriet: female, Vikram: male }
  sentences:
    - id: s-2127-00
      speaker: Harriet
      english: Please tell me that spreadsheet isn't still about the electric kettle.
      korean: 그 스프레드시트가 설마 아직도 전기 주전자 비교표는 아니겠지.
    - id: s-2127-01
      speaker: Vikram
      english: I've whittled it down to seven, but each of them has some drawback.
      korean: 일곱 개까지 추렸는데 다 하나씩 단점이 있어.
      notes:
        - phrase: whittled it down
          meaning: 조금씩 추려 냈다
          explanation: 나무를 깎듯 후보나 양을 차츰 줄인다는 뜻이에요.
    - id: s-2127-02
      speaker: Harriet
      english: We've been boiling water in a saucepan for the better part of a month.
      korean: 우리 거의 한 달째 냄비에 물 끓이고 있어.
      notes:
        - phrase: the better part of
          meaning: ~의 대부분
          explanation: 기간 앞에 쓰면 더 좋은 부분이 아니라 그 기간 거의 내내라는 뜻이에요.
    - id: s-2127-03
      speaker: Vikram
      english: I just don't want to commit and then discover there was a better one.
      korean: 덜컥 정했다가 더 좋은 게 있었다는 걸 알게 되는 게 싫어서 그래.
    - id: s-2127-04
      speaker: Harriet
      english: There will always be a better one, no matter how long you look.
      korean: 아무리 오래 찾아봐도 더 좋은 건 항상 있어.
    - id: s-2127-05
      speaker: Harriet
      english: If you valued your time at all, this would be the world's most expensive kettle.
      korean: 들인 시간을 돈으로 치면 세상에서 제일 비싼 주전자일걸.
    - id: s-2127-06
      speaker: Vikram
      english: So you'd have me settle for one that's merely good enough?
      korean: 그럼 그냥 쓸 만한 정도로 만족하라는 거야?
      notes:
        - phrase: settle for
          meaning: 아쉬운 대로 만족하다
          explanation: 가장 원하던 것이 아니어도 받아들인다는 뜻이에요.
    - id: s-2127-07
      speaker: Harriet
      english: Actually, I grabbed one at the drugstore, and it's been in the kitchen since Tuesday.
      korean: 실은 내가 드러그스토어에서 하나 집어 왔어. 화요일부터 부엌에 있었고.
    - id: s-2127-08
      speaker: Vikram
      english: Don't tell me the model, or I'll be up all night reading reviews.
      korean: 모델명은 말하지 마. 들으면 밤새 후기 읽게 될 테니까.

- id: d-2128
  level: B2
  topic: Shopping
  title: Toothpaste behind glass
  voices: { Clerk: male, Josie: female }
  sentences:
    - id: s-2128-00
      speaker: Josie
      english: I've been waiting ten minutes for someone to unlock a tube of toothpaste.
      korean: 치약 하나 꺼내 줄 사람을 10분째 기다렸어요.
    - id: s-2128-01
      speaker: Clerk
      english: I apologize. Shoplifting got so out of hand that we had to lock everything up.
      korean: 죄송합니다. 도난이 감당이 안 될 정도라 전부 잠가 둘 수밖에 없었어요.
      notes:
        - phrase: out of hand
          meaning: 걷잡을 수 없는
          explanation: get과 함께 써서 상황이 통제를 벗어났다고 말해요.
    - id: s-2128-02
      speaker: Josie
      english: I understand, but aren't you driving away more customers than thieves?
      korean: 이해는 하는데 도둑보다 손님을 더 많이 쫓아내는 거 아닌가요?
    - id: s-2128-03
      speaker: Clerk
      english: Quite possibly, and they might listen if you put that in the customer survey.
      korean: 그럴지도 몰라요. 고객 설문에 그렇게 써 주시면 위에서 들을 수도 있어요.
    - id: s-2128-04
      speaker: Josie
      english: I will, but don't go anywhere, because I also need shampoo.
      korean: 그럴게요. 그런데 어디 가지 마세요. 샴푸도 사야 하거든요.

- id: d-2129
  level: B2
  topic: Shopping
  title: A lowball offer at the door
  voices: { Buyer: male, Kendra: female }
  sentences:
    - id: s-2129-00
      speaker: Buyer
      english: I know we said two hundred for the table, but I've only brought one fifty.
      korean: 식탁을 200달러에 하기로 한 건 아는데 150달러밖에 안 가져왔어요.
    - id: s-2129-01
      speaker: Kendra
      english: I turned down two other buyers for you, so the price is firm and there's an ATM downstairs.
      korean: 다른 분 둘을 거절하고 기다린 거라 가격은 못 깎아 드리고요, 아래층에 현금 인출기 있어요.
      notes:
        - phrase: the price is firm
          meaning: 가격 조정은 안 된다
          explanation: 중고 거래의 '네고 불가'에 해당해요. 조정이 가능하면 negotiable이라고 해요.

- id: d-2130
  level: B2
  topic: Shopping
  title: A piano for a seven-year-old
  voices: { Owner: female, Manuel: male }
  sentences:
    - id: s-2130-00
      speaker: Manuel
      english: My daughter's had four lessons, and her teacher says she shows real promise.
      korean: 딸아이가 레슨을 네 번 받았는데 선생님이 소질이 있대요.
      notes:
        - phrase: shows real promise
          meaning: 장래성이 보이다
          explanation: 여기서 promise는 약속이 아니라 앞으로 잘될 가능성이고, 관사 없이 써요.
    - id: s-2130-01
      speaker: Manuel
      english: I figured we might as well invest in a grand piano from the outset.
      korean: 이왕이면 처음부터 그랜드 피아노에 투자하는 게 낫겠다 싶어서요.
    - id: s-2130-02
      speaker: Owner
      english: I admire the enthusiasm, but you may be getting a little ahead of yourself.
      korean: 열의는 대단하시지만 조금 앞서 나가시는 것 같아요.
      notes:
        - phrase: ahead of yourself
          meaning: 너무 앞서 나가는
          explanation: get과 함께 써서 아직 이른 일을 벌써 계획한다고 말해요.
    - id: s-2130-03
      speaker: Owner
      english: Half the used pianos in here once belonged to promising seven-year-olds.
      korean: 여기 있는 중고 피아노 절반이 소질 있던 일곱 살짜리들 거였어요.
    - id: s-2130-04
      speaker: Manuel
      english: Wouldn't a cheap instrument hold her back if she does turn out to be gifted?
      korean: 정말 재능이 있는 거라면 싼 악기가 발목을 잡지 않을까요?
      notes:
        - phrase: hold her back
          meaning: 성장을 가로막다
          explanation: 능력을 다 펼치지 못하게 방해한다는 뜻이에요.
    - id: s-2130-05
      speaker: Owner
      english: Not for years, whereas an expensive one can feel like pressure right away.
      korean: 몇 년은 문제없어요. 반면에 비싼 악기는 당장 부담이 될 수 있고요.
    - id: s-2130-06
      speaker: Owner
      english: You could rent an upright, and the payments would count toward buying it later.
      korean: 업라이트를 대여하시면 그 대여료를 나중에 구매 금액에서 빼 드려요.
    - id: s-2130-07
      speaker: Manuel
      english: Come to think of it, she was equally passionate about ice skating last winter.
      korean: 그러고 보니 지난겨울에는 스케이트에 똑같이 빠져 있었네요.
    - id: s-2130-08
      speaker: Owner
      english: Then let's start with six months and see how things stand in the summer.
      korean: 그럼 6개월로 시작하고 여름에 상황을 보시죠.

- id: d-2131
  level: B2
  topic: Shopping
  title: A gift card from a bankrupt chain
  voices: { Clerk: female, Everett: male }
  sentences:
    - id: s-2131-00
      speaker: Everett
      english: Your register keeps rejecting this gift card, and there should be two hundred dollars on it.
      korean: 이 기프트 카드가 자꾸 결제가 안 되네요. 200달러가 들어 있을 텐데요.
    - id: s-2131-01
      speaker: Clerk
      english: I'm afraid we stopped accepting them thirty days after the company went under.
      korean: 죄송하지만 회사가 파산하고 30일이 지난 뒤로는 받지 않고 있어요.
      notes:
        - phrase: went under
          meaning: 망했다
          explanation: 배가 가라앉듯 회사가 파산했다는 구어 표현이에요.
    - id: s-2131-02
      speaker: Everett
      english: But you're still open, and you're obviously still happy to take my cash.
      korean: 그런데 아직 영업 중이고 현금은 잘만 받으시잖아요.
    - id: s-2131-03
      speaker: Clerk
      english: Technically, another firm is selling off the stock, and we're the same store in name only.
      korean: 엄밀히는 다른 업체가 재고를 처분하는 중이라 이름만 같은 가게예요.
      notes:
        - phrase: in name only
          meaning: 이름뿐인
          explanation: 간판이나 직함만 그대로이고 실체는 다르다는 뜻으로 명사 뒤에 붙여요.
    - id: s-2131-04
      speaker: Everett
      english: I'd been saving it for three years, waiting for something really special.
      korean: 정말 특별한 걸 사려고 3년이나 아껴 둔 건데요.
    - id: s-2131-05
      speaker: Clerk
      english: You could file a claim with the court, though I wouldn't hold my breath.
      korean: 법원에 채권 신고를 하실 수는 있는데 큰 기대는 안 하시는 게 좋아요.
      notes:
        - phrase: wouldn't hold my breath
          meaning: 기대하지 않는 게 좋다
          explanation: 숨을 참고 기다릴 만큼 금방 될 일이 아니라는 데서 온 말이에요.
    - id: s-2131-06
      speaker: Everett
      english: I shouldn't be taking it out on you when you're about to lose your job.
      korean: 곧 직장을 잃으실 분한테 제가 화풀이를 하면 안 되는 건데요.
    - id: s-2131-07
      speaker: Clerk
      english: Believe me, I understand, because they paid my last bonus in gift cards.
      korean: 그 마음 정말 잘 알아요. 저도 마지막 보너스를 기프트 카드로 받았거든요.
