- id: d-2000
  level: B1
  topic: Shopping
  title: A blender with no receipt
  voices: { Warren: male, Clerk: female }
  sentences:
    - id: s-2000-00
      speaker: Warren
      english: I'd like to return this blender, but I've lost the receipt.
      korean: 이 믹서기를 반품하고 싶은데 영수증을 잃어버렸어요.
      notes:
        - phrase: blender
          meaning: 믹서기
          explanation: 과일을 가는 기계는 blender예요. mixer는 반죽기를 가리켜요.
    - id: s-2000-01
      speaker: Clerk
      english: If you paid by card, I can probably look it up.
      korean: 카드로 결제하셨으면 아마 조회가 될 거예요.
      notes:
        - phrase: look it up
          meaning: 조회하다
          explanation: 전산이나 사전에서 정보를 찾을 때 써요. 대명사는 가운데에 넣어요.
    - id: s-2000-02
      speaker: Warren
      english: Unfortunately, it was the one time I used cash.
      korean: 하필 그때만 현금으로 냈어요.
    - id: s-2000-03
      speaker: Clerk
      english: In that case, the best I can do is store credit.
      korean: 그러시면 매장 적립금으로 드리는 게 최선이에요.
      notes:
        - phrase: store credit
          meaning: 매장 적립금
          explanation: 현금 환불 대신 그 가게에서만 쓸 수 있게 돌려주는 금액이에요.
    - id: s-2000-04
      speaker: Warren
      english: Even though I haven't opened the box?
      korean: 상자를 뜯지도 않았는데요?
    - id: s-2000-05
      speaker: Clerk
      english: I'm afraid so. The system won't let me give cash back.
      korean: 네, 죄송해요. 전산상 현금으로는 환불이 안 돼요.
    - id: s-2000-06
      speaker: Warren
      english: Do I have to use the credit by a certain date?
      korean: 적립금은 언제까지 써야 한다는 기한이 있나요?
    - id: s-2000-07
      speaker: Clerk
      english: No, it never expires, and it works online as well.
      korean: 아니요, 유효 기간도 없고 온라인에서도 쓰실 수 있어요.
    - id: s-2000-08
      speaker: Warren
      english: All right, I'll take the credit, since I'll use it sooner or later.
      korean: 알겠어요, 언젠가는 쓸 테니까 적립금으로 받을게요.
      notes:
        - phrase: sooner or later
          meaning: 언젠가는
          explanation: 시기는 몰라도 결국 일어날 일에 써요.

- id: d-2001
  level: B1
  topic: Shopping
  title: It's cheaper down the street
  voices: { Anika: female, Cashier: male }
  sentences:
    - id: s-2001-00
      speaker: Anika
      english: The store down the street has this printer for twenty dollars less.
      korean: 저 아래 가게에서는 이 프린터가 20달러 더 싸던데요.
    - id: s-2001-01
      speaker: Cashier
      english: We'll match their price if it's exactly the same model.
      korean: 모델이 완전히 같으면 그 가격에 맞춰 드려요.
      notes:
        - phrase: match their price
          meaning: 그쪽 가격에 맞춰 주다
          explanation: 다른 가게의 더 싼 가격을 보여 주면 똑같이 해 주는 제도를 price match라고 해요.
    - id: s-2001-02
      speaker: Anika
      english: I was hoping you'd say that, so I took a picture.
      korean: 그렇게 말씀해 주실까 해서 사진을 찍어 왔어요.

- id: d-2002
  level: B1
  topic: Shopping
  title: Something to wear to Jenna's wedding
  voices: { Camila: female, Drew: male, Clerk: male-2 }
  sentences:
    - id: s-2002-00
      speaker: Drew
      english: This is the sixth store we've been to since lunch.
      korean: 점심 먹고 나서 여기가 여섯 번째 가게야.
    - id: s-2002-01
      speaker: Camila
      english: I know, but the wedding is tomorrow and I have nothing to wear.
      korean: 알아, 근데 결혼식이 내일인데 입을 게 없단 말이야.
      notes:
        - phrase: nothing to wear
          meaning: 입을 옷이 없는
          explanation: 옷이 정말 없다기보다 그 자리에 맞는 옷이 없다고 푸념할 때 써요.
    - id: s-2002-02
      speaker: Drew
      english: You've known about it for eight months.
      korean: 여덟 달 전부터 알고 있었잖아.
    - id: s-2002-03
      speaker: Clerk
      english: Hi there. Are you shopping for a special occasion?
      korean: 안녕하세요. 특별한 날 입을 옷 찾으세요?
      notes:
        - phrase: a special occasion
          meaning: 특별한 날
          explanation: 결혼식이나 기념일처럼 차려입는 자리를 두루 가리켜요.
    - id: s-2002-04
      speaker: Camila
      english: My cousin's getting married in a garden tomorrow afternoon.
      korean: 사촌이 내일 오후에 정원에서 결혼식을 해요.
    - id: s-2002-05
      speaker: Camila
      english: I need something nice that isn't too formal.
      korean: 예쁘면서도 너무 격식 차린 느낌은 아닌 게 필요해요.
    - id: s-2002-06
      speaker: Clerk
      english: Do you have a price range in mind?
      korean: 생각하시는 가격대가 있으세요?
      notes:
        - phrase: price range
          meaning: 가격대
          explanation: 예산을 에둘러 묻는 표현이에요. 너무 비싸면 out of my price range라고 해요.
    - id: s-2002-07
      speaker: Camila
      english: I'd like to stay under a hundred and fifty.
      korean: 150달러는 안 넘었으면 좋겠어요.
    - id: s-2002-08
      speaker: Drew
      english: What about this one? It's pretty, and it's near the exit.
      korean: 이건 어때? 예쁘고 출구에서도 가깝네.
    - id: s-2002-09
      speaker: Camila
      english: It's white, Drew. Jenna would never speak to me again.
      korean: 흰색이잖아, 드루. 제나가 다시는 나랑 말 안 할걸.
    - id: s-2002-10
      speaker: Clerk
      english: Let me bring you a green one that just came in.
      korean: 막 들어온 초록색 원피스를 갖다 드릴게요.
    - id: s-2002-11
      speaker: Camila
      english: I've never worn green, but I'll give it a try.
      korean: 초록색은 입어 본 적이 없는데 한번 입어 볼게요.
      notes:
        - phrase: give it a try
          meaning: 한번 해 보다
          explanation: 확신은 없지만 시도해 보겠다는 말이에요. '기비러트라이'처럼 이어져요.
    - id: s-2002-12
      speaker: Clerk
      english: The fitting rooms are on the left, and there's a chair for you, sir.
      korean: 탈의실은 왼쪽이고요, 일행분은 이 의자에 앉으시면 돼요.
    - id: s-2002-13
      speaker: Drew
      english: That's the best news I've had all day.
      korean: 오늘 들은 말 중에 제일 반갑네요.
    - id: s-2002-14
      speaker: Camila
      english: Okay, I'm coming out, and I want your honest opinion.
      korean: 자, 나간다. 솔직하게 말해 줘.
    - id: s-2002-15
      speaker: Drew
      english: Wow, that color really suits you.
      korean: 와, 그 색 진짜 잘 어울린다.
      notes:
        - phrase: suits you
          meaning: 너한테 어울리다
          explanation: 색이나 스타일이 어울리면 suit, 크기가 맞으면 fit이에요.
    - id: s-2002-16
      speaker: Camila
      english: Are you just saying that because you want to go home?
      korean: 집에 가고 싶어서 그냥 하는 소리지?
      notes:
        - phrase: just saying that
          meaning: 빈말로 하는
          explanation: 칭찬이 진심인지 의심스러울 때 쓰는 표현이에요.
    - id: s-2002-17
      speaker: Drew
      english: I do want to go home, but I mean it.
      korean: 집에 가고 싶은 건 맞는데 진심이야.
      notes:
        - phrase: I mean it
          meaning: 진심이야
          explanation: 농담이나 빈말이 아니라고 강조할 때 덧붙여요.
    - id: s-2002-18
      speaker: Camila
      english: It's a little loose around the waist, though.
      korean: 그런데 허리가 좀 헐렁해.
    - id: s-2002-19
      speaker: Clerk
      english: We're out of the smaller size, but a belt would fix that.
      korean: 작은 사이즈는 품절인데 벨트를 하시면 해결돼요.
    - id: s-2002-20
      speaker: Clerk
      english: Try this thin brown one and see what you think.
      korean: 이 가는 갈색 벨트를 해 보시고 어떤지 보세요.
    - id: s-2002-21
      speaker: Camila
      english: Oh, that makes a huge difference.
      korean: 어머, 느낌이 확 달라지네요.
      notes:
        - phrase: makes a huge difference
          meaning: 크게 달라지게 하다
          explanation: 작은 변화로 결과가 눈에 띄게 좋아졌을 때 자주 써요.
    - id: s-2002-22
      speaker: Camila
      english: Would it go with my black high heels?
      korean: 제 검은색 하이힐하고 어울릴까요?
    - id: s-2002-23
      speaker: Clerk
      english: I'd wear flat shoes if you'll be standing on grass.
      korean: 잔디밭에 서 계실 거면 저라면 굽 없는 신발을 신겠어요.
    - id: s-2002-24
      speaker: Camila
      english: Good point. I hadn't thought of that.
      korean: 그러네요. 그 생각은 못 했어요.
      notes:
        - phrase: Good point
          meaning: 맞는 말이네요
          explanation: 내가 놓친 점을 상대가 짚어 줬을 때 하는 말이에요.
    - id: s-2002-25
      speaker: Camila
      english: How much does it come to with the belt?
      korean: 벨트까지 하면 얼마예요?
      notes:
        - phrase: come to
          meaning: 합계가 ~이 되다
          explanation: 여러 물건을 합친 총액을 묻거나 알려 줄 때 써요.
    - id: s-2002-26
      speaker: Clerk
      english: A hundred and forty-two, including tax.
      korean: 세금 포함해서 142달러예요.
    - id: s-2002-27
      speaker: Camila
      english: Perfect. By the way, Drew, what are you wearing tomorrow?
      korean: 딱 좋네요. 그런데 드루, 자기는 내일 뭐 입어?
    - id: s-2002-28
      speaker: Drew
      english: My gray suit, the one from my college graduation.
      korean: 회색 정장. 대학 졸업식 때 입은 거.
    - id: s-2002-29
      speaker: Camila
      english: That was twelve years ago. Have you tried it on lately?
      korean: 그게 12년 전이야. 최근에 입어 봤어?
    - id: s-2002-30
      speaker: Drew
      english: No, but I'm sure it's fine as long as I don't sit down.
      korean: 아니, 그래도 앉지만 않으면 괜찮을 거야.
      notes:
        - phrase: as long as
          meaning: ~하기만 하면
          explanation: 길이가 아니라 꼭 지켜야 할 조건 하나를 말할 때 써요.
    - id: s-2002-31
      speaker: Clerk
      english: The men's department is upstairs, and we're open until nine.
      korean: 남성복 매장은 위층이고 9시까지 영업합니다.
    - id: s-2002-32
      speaker: Camila
      english: Get up, Drew. It's my turn to sit in a chair.
      korean: 일어나, 드루. 이번엔 내가 의자에 앉을 차례야.

- id: d-2003
  level: B1
  topic: Shopping
  title: The alarm at the exit
  voices: { Guard: male, Celeste: female }
  sentences:
    - id: s-2003-00
      speaker: Guard
      english: Excuse me, ma'am, something in your bag set off the alarm.
      korean: 실례합니다, 손님. 가방 안의 물건 때문에 경보가 울렸어요.
      notes:
        - phrase: set off
          meaning: (경보를) 울리게 하다
          explanation: 원인이 주어면 set off, 경보기가 주어면 go off예요.
    - id: s-2003-01
      speaker: Celeste
      english: That's embarrassing. I just paid for everything, and here's my receipt.
      korean: 민망하네요. 방금 다 계산했고 영수증도 여기 있어요.
    - id: s-2003-02
      speaker: Guard
      english: It looks like the cashier forgot to remove the security tag.
      korean: 계산원이 도난 방지 태그 떼는 걸 깜빡했나 봅니다.
    - id: s-2003-03
      speaker: Celeste
      english: Could you say that a bit louder? Everyone's staring at me.
      korean: 그 말 좀 더 크게 해 주실래요? 다들 저만 쳐다봐요.

- id: d-2004
  level: B1
  topic: Shopping
  title: Lying down in the mattress store
  voices: { Saleswoman: female, Hyun: male }
  sentences:
    - id: s-2004-00
      speaker: Hyun
      english: I've been waking up with a sore back for months.
      korean: 몇 달째 자고 일어나면 허리가 아파요.
    - id: s-2004-01
      speaker: Saleswoman
      english: How long have you had your current mattress?
      korean: 지금 매트리스는 얼마나 쓰셨어요?
    - id: s-2004-02
      speaker: Hyun
      english: My brother gave it to me, so I'd rather not know its age.
      korean: 형한테 물려받은 거라 몇 년 됐는지는 차라리 모르고 싶어요.
      notes:
        - phrase: I'd rather not
          meaning: 차라리 ~하지 않겠다
          explanation: 내키지 않는 일을 부드럽게 피할 때 써요. 뒤에는 동사 원형이 와요.
    - id: s-2004-03
      speaker: Saleswoman
      english: Lie down on this one the way you normally sleep.
      korean: 평소 주무시는 자세로 여기 누워 보세요.
    - id: s-2004-04
      speaker: Hyun
      english: Right here, with all these people walking by?
      korean: 여기서요? 사람들이 이렇게 지나다니는데요?
    - id: s-2004-05
      speaker: Saleswoman
      english: Everybody does it, and some of them even fall asleep.
      korean: 다들 그렇게 하시고 잠드시는 분도 있어요.
    - id: s-2004-06
      speaker: Hyun
      english: It's firmer than I'm used to, but it feels good.
      korean: 쓰던 것보다 단단한데 느낌은 좋네요.
      notes:
        - phrase: firmer
          meaning: 더 탄탄한
          explanation: 몸을 잘 받쳐 주는 단단함은 firm이에요. hard는 딱딱해서 불편하다는 느낌을 줄 수 있어요.
    - id: s-2004-07
      speaker: Hyun
      english: What if I get it home and change my mind?
      korean: 집에 들여놨다가 마음이 바뀌면 어떡하죠?
      notes:
        - phrase: What if
          meaning: ~하면 어떡하죠?
          explanation: 걱정되는 상황을 뒤에 문장으로 붙여서 물어요.
    - id: s-2004-08
      speaker: Saleswoman
      english: You have a hundred nights to decide, and we'll pick it up for free.
      korean: 백 일 동안 써 보고 결정하시면 되고 수거도 무료예요.
    - id: s-2004-09
      speaker: Hyun
      english: Then I've got nothing to lose, so I'll order the queen size.
      korean: 그럼 밑져야 본전이니까 퀸 사이즈로 주문할게요.
      notes:
        - phrase: nothing to lose
          meaning: 밑져야 본전
          explanation: 실패해도 손해가 없으니 해 보자고 마음먹을 때 써요.

- id: d-2005
  level: B1
  topic: Shopping
  title: Delivered, but not to me
  voices: { Agent: male, Roxanne: female }
  sentences:
    - id: s-2005-00
      speaker: Roxanne
      english: My order is marked as delivered, but there's nothing at my door.
      korean: 주문한 게 배송 완료로 뜨는데 문 앞에 아무것도 없어요.
      notes:
        - phrase: marked as delivered
          meaning: 배송 완료로 표시된
          explanation: 조회 화면에 뜬 상태를 말할 때 marked as 뒤에 그 상태를 넣어요.
    - id: s-2005-01
      speaker: Agent
      english: I'm sorry about that. Have you checked with your neighbors?
      korean: 죄송합니다. 이웃분들께는 확인해 보셨나요?
      notes:
        - phrase: checked with
          meaning: ~에게 확인해 봤다
          explanation: 사람에게 물어서 확인할 때는 with가 꼭 필요해요.
    - id: s-2005-02
      speaker: Roxanne
      english: I've asked on both sides, and nobody has seen it.
      korean: 양쪽 집에 다 물어봤는데 아무도 못 봤대요.
    - id: s-2005-03
      speaker: Agent
      english: The driver's photo shows a box in front of a red door.
      korean: 기사님이 찍은 사진에는 빨간 문 앞에 상자가 있는데요.
    - id: s-2005-04
      speaker: Roxanne
      english: Well, that explains it, because my door is gray.
      korean: 아, 그래서 그랬군요. 저희 집 문은 회색이거든요.
      notes:
        - phrase: that explains it
          meaning: 그래서 그랬구나
          explanation: 새로 들은 사실 덕분에 의문이 풀렸을 때 써요.
    - id: s-2005-05
      speaker: Agent
      english: I can either give you a refund or send a replacement.
      korean: 환불해 드리거나 새 상품을 보내 드릴 수 있습니다.
    - id: s-2005-06
      speaker: Roxanne
      english: They're soccer shoes, and my son needs them by Saturday.
      korean: 축구화인데 아들이 토요일까지는 있어야 해요.
    - id: s-2005-07
      speaker: Agent
      english: If I ship them overnight, you'll have them tomorrow.
      korean: 익일 배송으로 보내면 내일 받으실 수 있어요.
      notes:
        - phrase: ship them overnight
          meaning: 익일 배송으로 보내다
          explanation: ship은 배가 아니라 트럭이나 비행기로 보낼 때도 써요.
    - id: s-2005-08
      speaker: Roxanne
      english: Please do, and add a note about the gray door.
      korean: 그렇게 해 주세요. 회색 문이라고 메모도 남겨 주시고요.

- id: d-2006
  level: B1
  topic: Shopping
  title: Can you hold it until six?
  voices: { Emmett: male, Clerk: female }
  sentences:
    - id: s-2006-00
      speaker: Emmett
      english: Could you hold this jacket for me until I get off work?
      korean: 제가 퇴근할 때까지 이 재킷 좀 빼놔 주실 수 있어요?
      notes:
        - phrase: hold
          meaning: 팔지 않고 맡아 두다
          explanation: 가게에서 hold는 다른 손님에게 팔지 않고 따로 보관해 준다는 뜻이에요.
    - id: s-2006-01
      speaker: Clerk
      english: I can keep it behind the counter until six.
      korean: 6시까지는 계산대 뒤에 보관해 드릴 수 있어요.
    - id: s-2006-02
      speaker: Clerk
      english: After that, it goes back out, since it's our last one.
      korean: 마지막 한 벌이라 그 뒤에는 다시 매장에 내놔요.
    - id: s-2006-03
      speaker: Emmett
      english: I'll be back by five thirty, and the name is Emmett.
      korean: 5시 반까지 다시 올게요. 이름은 에밋이에요.

- id: d-2007
  level: B1
  topic: Shopping
  title: Haggling over a record player
  voices: { Tasha: female, Vendor: male }
  sentences:
    - id: s-2007-00
      speaker: Tasha
      english: How much are you asking for this old record player?
      korean: 이 오래된 턴테이블 얼마에 내놓으셨어요?
      notes:
        - phrase: are you asking
          meaning: (값을) 부르시나요
          explanation: 정가가 없는 중고 거래에서 판매자가 원하는 가격을 물을 때 써요.
    - id: s-2007-01
      speaker: Vendor
      english: Ninety dollars, and it sounds as good as it did in the seventies.
      korean: 90달러요. 소리가 70년대 그대로예요.
    - id: s-2007-02
      speaker: Tasha
      english: The cover's cracked, and it probably needs a new needle.
      korean: 덮개에 금이 갔고 바늘도 갈아야 할 것 같은데요.
    - id: s-2007-03
      speaker: Tasha
      english: Would you take fifty for it?
      korean: 50달러에 주시면 안 될까요?
      notes:
        - phrase: Would you take
          meaning: ~에 파실래요?
          explanation: 깎아 달라고 막연히 말하는 대신 금액을 제시하는 흥정 표현이에요.
    - id: s-2007-04
      speaker: Vendor
      english: Fifty? I paid more than that for it myself.
      korean: 50달러요? 제가 사 온 값도 그보다는 비싸요.
    - id: s-2007-05
      speaker: Vendor
      english: I could come down to eighty, but no lower.
      korean: 80까지는 내려 드려도 그 밑으로는 안 돼요.
    - id: s-2007-06
      speaker: Tasha
      english: It's about to rain, and you'd have to carry it home.
      korean: 곧 비도 올 텐데 도로 들고 가셔야 하잖아요.
    - id: s-2007-07
      speaker: Tasha
      english: Why don't we meet in the middle at sixty-five?
      korean: 서로 반씩 양보해서 65달러 어때요?
      notes:
        - phrase: meet in the middle
          meaning: 중간에서 절충하다
          explanation: 가격뿐 아니라 의견이 다를 때 서로 조금씩 양보하자는 뜻으로도 써요.
    - id: s-2007-08
      speaker: Vendor
      english: Make it seventy, and I'll throw in three records.
      korean: 70으로 하시면 음반 세 장 끼워 드릴게요.
      notes:
        - phrase: throw in
          meaning: 덤으로 끼워 주다
          explanation: 거래를 성사시키려고 공짜로 뭔가를 얹어 줄 때 써요.
    - id: s-2007-09
      speaker: Tasha
      english: It's a deal, but I get to choose the records.
      korean: 좋아요, 대신 음반은 제가 고를게요.

- id: d-2008
  level: B1
  topic: Shopping
  title: It shrank after one wash
  voices: { Boris: male, Manager: female }
  sentences:
    - id: s-2008-00
      speaker: Boris
      english: I bought this shirt last week, and it shrank after one wash.
      korean: 지난주에 이 셔츠를 샀는데 한 번 빨았더니 줄었어요.
      notes:
        - phrase: shrank
          meaning: 줄어들었다
          explanation: shrink의 과거형이에요. 옷이 줄었을 때 reduce는 쓰지 않아요.
    - id: s-2008-01
      speaker: Manager
      english: Did you put it in the dryer, by any chance?
      korean: 혹시 건조기에 돌리셨나요?
      notes:
        - phrase: by any chance
          meaning: 혹시
          explanation: 따지는 것처럼 들릴 수 있는 질문을 조심스럽게 만들어 줘요.
    - id: s-2008-02
      speaker: Boris
      english: No, I washed it in cold water, just like the label says.
      korean: 아니요, 라벨에 적힌 대로 찬물에 빨았어요.
    - id: s-2008-03
      speaker: Manager
      english: Let me hold it up against a new one.
      korean: 새 제품하고 한번 대 볼게요.
    - id: s-2008-04
      speaker: Manager
      english: Goodness, the sleeves are at least two inches shorter.
      korean: 세상에, 소매가 적어도 2인치는 짧아졌네요.
    - id: s-2008-05
      speaker: Boris
      english: It fits my twelve-year-old daughter perfectly now.
      korean: 이제 열두 살짜리 딸한테 딱 맞아요.
    - id: s-2008-06
      speaker: Manager
      english: That shouldn't happen. Would you like to try another one?
      korean: 이러면 안 되는 건데요. 새것으로 바꿔 드릴까요?
    - id: s-2008-07
      speaker: Boris
      english: I'd prefer a refund, in case the same thing happens again.
      korean: 또 그럴지도 모르니까 환불받고 싶어요.
      notes:
        - phrase: in case
          meaning: ~할지도 모르니까
          explanation: if와 달리, 일이 생기기 전에 미리 대비한다는 뜻이에요.
    - id: s-2008-08
      speaker: Manager
      english: I understand, and I'll report this to the company that makes them.
      korean: 알겠습니다. 제조사에도 이 문제를 알릴게요.

- id: d-2009
  level: B1
  topic: Shopping
  title: Only the floor model is left
  voices: { Clerk: male, Yolanda: female }
  sentences:
    - id: s-2009-00
      speaker: Clerk
      english: The only microwave we have left is the floor model.
      korean: 전자레인지는 진열 상품 하나만 남았어요.
      notes:
        - phrase: floor model
          meaning: 진열 상품
          explanation: 여기서 floor는 매장이에요. display model이라고도 하고, DP 상품이라고는 하지 않아요.
    - id: s-2009-01
      speaker: Yolanda
      english: Hundreds of people have opened that door, so is there a discount?
      korean: 수백 명이 문을 여닫았을 텐데 할인은 되나요?
    - id: s-2009-02
      speaker: Clerk
      english: It's twenty percent off, but we no longer have the box.
      korean: 20퍼센트 할인되는데 상자는 없어요.
    - id: s-2009-03
      speaker: Yolanda
      english: That's fine with me, as long as it comes with the manual.
      korean: 설명서만 같이 주시면 저는 괜찮아요.

- id: d-2010
  level: B1
  topic: Shopping
  title: Shoes for a first half marathon
  voices: { Clerk: female, Idris: male }
  sentences:
    - id: s-2010-00
      speaker: Idris
      english: I've signed up for a half marathon, and I need real running shoes.
      korean: 하프 마라톤을 신청해서 제대로 된 운동화가 필요해요.
      notes:
        - phrase: signed up for
          meaning: ~에 신청했다
          explanation: 대회, 수업, 서비스에 이름을 올릴 때 두루 써요.
    - id: s-2010-01
      speaker: Clerk
      english: Are those the ones you've been running in?
      korean: 그동안 그 신발을 신고 뛰신 거예요?
    - id: s-2010-02
      speaker: Idris
      english: Yes, and I also wear them to work and in the garden.
      korean: 네, 출근할 때도 신고 마당 일 할 때도 신어요.
    - id: s-2010-03
      speaker: Clerk
      english: Do you mind if I take a look at the bottoms?
      korean: 밑창 좀 봐도 될까요?
      notes:
        - phrase: Do you mind if
          meaning: ~해도 괜찮을까요?
          explanation: 꺼리는지를 묻는 말이라 허락할 때는 Not at all처럼 부정으로 답해요.
    - id: s-2010-04
      speaker: Idris
      english: Not at all, but I should warn you about the mud.
      korean: 그럼요, 그런데 흙이 묻어 있으니 조심하세요.
    - id: s-2010-05
      speaker: Clerk
      english: They're completely worn out, especially along the inside edge.
      korean: 완전히 닳았네요. 특히 안쪽 가장자리가요.
      notes:
        - phrase: worn out
          meaning: 닳아 해진
          explanation: 물건에 쓰면 낡았다는 뜻이고 사람에게 쓰면 지쳤다는 뜻이에요.
    - id: s-2010-06
      speaker: Clerk
      english: You might be more comfortable with some extra support.
      korean: 발을 좀 더 받쳐 주는 신발이 편하실 거예요.
    - id: s-2010-07
      speaker: Idris
      english: I was looking at those bright yellow ones in the window.
      korean: 진열창에 있는 저 샛노란 걸 보고 있었는데요.
    - id: s-2010-08
      speaker: Clerk
      english: Those are made for racing, and they cost twice as much.
      korean: 그건 경기용이고 값도 두 배예요.
      notes:
        - phrase: twice as much
          meaning: 두 배만큼
          explanation: 배수는 as much 앞에 둬요. 세 배는 three times as much예요.
    - id: s-2010-09
      speaker: Clerk
      english: Put these on and jog to the door and back.
      korean: 이걸 신고 문까지 가볍게 뛰어갔다 와 보세요.
    - id: s-2010-10
      speaker: Idris
      english: They feel great, but aren't they a little too big?
      korean: 느낌은 아주 좋은데 좀 크지 않나요?
    - id: s-2010-11
      speaker: Clerk
      english: Your feet swell on long runs, so you'll need the space.
      korean: 오래 뛰면 발이 부어서 그만큼 여유가 있어야 해요.
    - id: s-2010-12
      speaker: Idris
      english: Do they come in anything more exciting than gray?
      korean: 회색보다 좀 더 산뜻한 색은 없어요?
    - id: s-2010-13
      speaker: Clerk
      english: Not in your size, unless you can wait two weeks.
      korean: 손님 사이즈로는 없어요. 2주 기다리실 수 있으면 몰라도요.
    - id: s-2010-14
      speaker: Idris
      english: The race is in three weeks, so that could work.
      korean: 대회가 3주 뒤니까 그래도 되겠네요.
    - id: s-2010-15
      speaker: Clerk
      english: I wouldn't risk it, because you need time to break them in.
      korean: 저라면 안 그러겠어요. 길들일 시간이 필요하거든요.
      notes:
        - phrase: break them in
          meaning: (새 신발을) 길들이다
          explanation: 새 신발이나 야구 글러브를 써서 몸에 맞게 만든다는 뜻이에요.
    - id: s-2010-16
      speaker: Idris
      english: Gray it is, then, but I'm buying yellow socks.
      korean: 그럼 회색으로 하죠. 대신 양말은 노란 걸로 살래요.
      notes:
        - phrase: Gray it is
          meaning: 그럼 회색으로 하죠
          explanation: 고른 것 뒤에 it is를 붙이면 결국 그걸로 정했다는 말이 돼요.

- id: d-2011
  level: B1
  topic: Shopping
  title: A find at the thrift store
  voices: { Mei: female, Jonah: male }
  sentences:
    - id: s-2011-00
      speaker: Jonah
      english: I don't know how you find anything in this mess.
      korean: 이렇게 뒤죽박죽인 데서 어떻게 뭘 찾는지 모르겠다.
    - id: s-2011-01
      speaker: Mei
      english: The trick is to feel the material instead of reading every label.
      korean: 요령은 라벨을 일일이 읽지 말고 원단을 만져 보는 거야.
      notes:
        - phrase: The trick is
          meaning: 요령은 ~이다
          explanation: 여기서 trick은 속임수가 아니라 일을 쉽게 하는 비결이에요.
    - id: s-2011-02
      speaker: Jonah
      english: Doesn't it bother you that a stranger has worn these clothes?
      korean: 모르는 사람이 입던 옷이라는 게 찜찜하지 않아?
    - id: s-2011-03
      speaker: Mei
      english: You sleep in hotel beds, and strangers have used those, too.
      korean: 너 호텔 침대에서는 자잖아. 그것도 남들이 쓰던 거야.
    - id: s-2011-04
      speaker: Mei
      english: Almost everything I own is secondhand, and you've never noticed.
      korean: 내 옷 거의 다 중고인데 너 한 번도 눈치 못 챘잖아.
      notes:
        - phrase: secondhand
          meaning: 중고의
          explanation: buy it secondhand처럼 '중고로'라는 부사로도 써요.
    - id: s-2011-05
      speaker: Jonah
      english: Hang on, is this coat really only fourteen dollars?
      korean: 잠깐, 이 코트 진짜 14달러밖에 안 해?
    - id: s-2011-06
      speaker: Mei
      english: That's pure wool! Where did you come across that?
      korean: 그거 울 100퍼센트잖아! 어디서 발견했어?
      notes:
        - phrase: come across
          meaning: 우연히 발견하다
          explanation: 일부러 찾은 게 아니라 어쩌다 눈에 띄었을 때 써요.
    - id: s-2011-07
      speaker: Jonah
      english: It fell on me while I was complaining.
      korean: 투덜대고 있는데 내 위로 떨어졌어.
    - id: s-2011-08
      speaker: Mei
      english: I've been coming here for five years, and this is so unfair.
      korean: 난 여기 5년째 다니는데 이건 너무 억울하다.

- id: d-2012
  level: B1
  topic: Shopping
  title: Four dollars from free shipping
  voices: { Dale: male, Hyejin: female }
  sentences:
    - id: s-2012-00
      speaker: Dale
      english: We're four dollars short of free shipping, so do you need anything?
      korean: 무료 배송까지 4달러 모자라는데 뭐 필요한 거 있어?
      notes:
        - phrase: short of
          meaning: ~에 모자라는
          explanation: 모자란 양은 short 앞에, 목표는 of 뒤에 말해요.
    - id: s-2012-01
      speaker: Hyejin
      english: I've had my eye on a thirty-dollar candle for a while.
      korean: 전부터 눈여겨본 30달러짜리 향초가 있긴 해.
      notes:
        - phrase: had my eye on
          meaning: ~을 눈여겨봤다
          explanation: 사고 싶어서 찜해 둔 물건에 써요. eye는 보통 단수로 말해요.
    - id: s-2012-02
      speaker: Dale
      english: Never mind, I'll just pay the five dollars for shipping.
      korean: 됐어, 그냥 배송비 5달러 낼게.

- id: d-2013
  level: B1
  topic: Shopping
  title: Will it fit up the stairs?
  voices: { Salesman: male, Paige: female }
  sentences:
    - id: s-2013-00
      speaker: Paige
      english: We've decided on the tall bookcase. How soon can you deliver it?
      korean: 키 큰 책장으로 정했어요. 배송은 얼마나 빨리 되나요?
      notes:
        - phrase: How soon
          meaning: 얼마나 빨리
          explanation: 속도가 아니라 가장 이른 시점을 물을 때는 how soon이 자연스러워요.
    - id: s-2013-01
      speaker: Salesman
      english: Thursday, but have you measured your doorway and stairs?
      korean: 목요일이요. 그런데 현관하고 계단은 재 보셨어요?
    - id: s-2013-02
      speaker: Paige
      english: I measured the wall, and it fits with an inch to spare.
      korean: 벽은 쟀는데 1인치 남기고 딱 들어가요.
      notes:
        - phrase: to spare
          meaning: 여유로 남는
          explanation: 시간이나 공간 뒤에 붙여요. five minutes to spare는 5분 여유가 있다는 뜻이에요.
    - id: s-2013-03
      speaker: Salesman
      english: Getting it to the wall is usually the hard part.
      korean: 보통은 그 벽까지 가져가는 게 문제예요.
    - id: s-2013-04
      speaker: Paige
      english: We're on the third floor, and the stairs turn twice.
      korean: 저희 집이 3층이고 계단이 두 번 꺾여요.
    - id: s-2013-05
      speaker: Salesman
      english: Then there's no way it'll go up in one piece.
      korean: 그럼 통째로는 절대 못 올라가요.
    - id: s-2013-06
      speaker: Salesman
      english: We can bring it in parts and put it together there.
      korean: 분해해서 가져간 다음 댁에서 조립해 드릴 수 있어요.
      notes:
        - phrase: put it together
          meaning: 조립하다
          explanation: 일상에서는 assemble보다 많이 써요. 분해는 take it apart예요.
    - id: s-2013-07
      speaker: Paige
      english: How much would you charge for that?
      korean: 그건 비용이 얼마나 들어요?
    - id: s-2013-08
      speaker: Salesman
      english: Forty dollars, or you could build it yourselves in about five hours.
      korean: 40달러요. 직접 조립하시면 다섯 시간쯤 걸리고요.
    - id: s-2013-09
      speaker: Paige
      english: We'll pay the forty, and Thursday morning works best for us.
      korean: 40달러 낼게요. 저희는 목요일 오전이 제일 좋아요.

- id: d-2014
  level: B1
  topic: Shopping
  title: Strange grocery substitutions
  voices: { Shopper: male, Leila: female }
  sentences:
    - id: s-2014-00
      speaker: Shopper
      english: Hi, I'm shopping for your order, and a few things are out of stock.
      korean: 안녕하세요, 주문하신 장을 보고 있는데 몇 가지가 품절이에요.
      notes:
        - phrase: out of stock
          meaning: 재고가 없는
          explanation: 재고가 있으면 in stock이라고 해요.
    - id: s-2014-01
      speaker: Leila
      english: Okay, go through them with me one by one.
      korean: 네, 하나씩 말씀해 주세요.
    - id: s-2014-02
      speaker: Shopper
      english: There's no oat milk, so would soy milk be all right?
      korean: 귀리 우유가 없는데 두유로 해도 될까요?
    - id: s-2014-03
      speaker: Leila
      english: No, my son's allergic to soy, so just leave it out.
      korean: 아니요, 아들이 콩 알레르기가 있어서 그건 그냥 빼 주세요.
      notes:
        - phrase: leave it out
          meaning: 빼다
          explanation: 목록이나 요리에서 어떤 항목을 넣지 않을 때 써요.
    - id: s-2014-04
      speaker: Shopper
      english: They've also run out of zucchini, but I found some cucumbers.
      korean: 애호박도 다 떨어졌는데 오이는 있더라고요.
    - id: s-2014-05
      speaker: Leila
      english: They look alike, but they really aren't the same thing.
      korean: 생긴 건 비슷해도 전혀 다른 거예요.
    - id: s-2014-06
      speaker: Shopper
      english: Sorry, I'm not much of a cook.
      korean: 죄송해요, 제가 요리를 잘 몰라서요.
      notes:
        - phrase: not much of a
          meaning: 그다지 ~은 못 되는
          explanation: 뒤에 사람을 나타내는 명사를 붙여 그 일에 소질이 없다고 말해요.
    - id: s-2014-07
      speaker: Leila
      english: That's okay. Could you grab an eggplant instead?
      korean: 괜찮아요. 대신 가지 하나 담아 주실래요?
    - id: s-2014-08
      speaker: Shopper
      english: Sure, and I'll send you a photo just to be safe.
      korean: 네, 혹시 모르니까 사진도 보내 드릴게요.

- id: d-2015
  level: B1
  topic: Shopping
  title: Bigger isn't always cheaper
  voices: { Grandma: female, Tyler: male }
  sentences:
    - id: s-2015-00
      speaker: Tyler
      english: Let's get the family size, since the big box is always cheaper.
      korean: 대용량으로 사요. 큰 게 항상 더 싸잖아요.
    - id: s-2015-01
      speaker: Grandma
      english: Not necessarily. Read the price per ounce on the shelf.
      korean: 꼭 그렇지는 않단다. 선반에 붙은 온스당 가격을 읽어 보렴.
      notes:
        - phrase: Not necessarily
          meaning: 꼭 그런 건 아니다
          explanation: 상대의 일반화에 예외가 있다고 부드럽게 반박할 때 써요.
    - id: s-2015-02
      speaker: Tyler
      english: Wait, two small boxes cost less than one big one?
      korean: 어, 작은 거 두 개가 큰 거 하나보다 싸요?
    - id: s-2015-03
      speaker: Grandma
      english: They're counting on people being too lazy to check.
      korean: 사람들이 귀찮아서 확인 안 하는 걸 노리는 거지.

- id: d-2016
  level: B1
  topic: Shopping
  title: A book with a blue cover
  voices: { Russell: male, Bookseller: female }
  sentences:
    - id: s-2016-00
      speaker: Russell
      english: I'm looking for a novel, but I can't remember what it's called.
      korean: 소설을 하나 찾는데 제목이 기억이 안 나요.
      notes:
        - phrase: what it's called
          meaning: 그것의 이름이 뭔지
          explanation: 문장 안에 들어간 질문이라 what is it이 아니라 what it's 순서가 돼요.
    - id: s-2016-01
      speaker: Bookseller
      english: That happens all the time. Do you know who wrote it?
      korean: 그런 분 많으세요. 작가는 아세요?
    - id: s-2016-02
      speaker: Russell
      english: No, but I'm fairly sure the cover was blue.
      korean: 아니요, 그래도 표지가 파란색이었던 건 거의 확실해요.
    - id: s-2016-03
      speaker: Bookseller
      english: Well, that narrows it down to about four thousand books.
      korean: 음, 그럼 4천 권 정도로 좁혀지네요.
      notes:
        - phrase: narrows it down
          meaning: 범위를 좁히다
          explanation: 후보를 줄여 갈 때 써요. 여기서는 별 도움이 안 된다는 농담이에요.
    - id: s-2016-04
      speaker: Bookseller
      english: Can you tell me anything about the story?
      korean: 줄거리는 뭐라도 기억나세요?
    - id: s-2016-05
      speaker: Russell
      english: A woman moves to an island and starts keeping bees.
      korean: 어떤 여자가 섬으로 이사 가서 벌을 치기 시작해요.
    - id: s-2016-06
      speaker: Russell
      english: I read half of it at a hotel and had to leave it there.
      korean: 호텔에서 반쯤 읽다가 두고 와야 했거든요.
    - id: s-2016-07
      speaker: Bookseller
      english: That rings a bell. Does she find letters under the floor?
      korean: 들어 본 것 같아요. 마루 밑에서 편지를 발견하나요?
      notes:
        - phrase: rings a bell
          meaning: 들어 본 것 같다
          explanation: 정확히는 몰라도 어렴풋이 기억날 때 써요.
    - id: s-2016-08
      speaker: Russell
      english: Yes! I've been wondering who wrote them since July.
      korean: 맞아요! 그걸 누가 썼는지 7월부터 계속 궁금했어요.
    - id: s-2016-09
      speaker: Bookseller
      english: Then this is the one, and it just came out in paperback.
      korean: 그럼 이 책이에요. 마침 페이퍼백으로 막 나왔어요.
      notes:
        - phrase: came out
          meaning: 출간됐다
          explanation: 책, 영화, 신제품이 세상에 나올 때 모두 써요.
    - id: s-2016-10
      speaker: Russell
      english: That's it! But the cover is bright orange.
      korean: 이거예요! 그런데 표지가 선명한 주황색이네요.
    - id: s-2016-11
      speaker: Bookseller
      english: It's always been orange, as far as I know.
      korean: 제가 알기로는 처음부터 주황색이었어요.
      notes:
        - phrase: as far as I know
          meaning: 내가 알기로는
          explanation: 틀릴 가능성을 열어 두면서 아는 바를 말할 때 붙여요.
    - id: s-2016-12
      speaker: Russell
      english: Maybe I was thinking of the hotel pool.
      korean: 호텔 수영장이랑 헷갈렸나 봐요.
    - id: s-2016-13
      speaker: Bookseller
      english: You might want to get the second book while you're here.
      korean: 오신 김에 2권도 사 가시는 게 좋을 거예요.
      notes:
        - phrase: You might want to
          meaning: ~하시는 게 좋을 거예요
          explanation: should보다 부담 없이 권하는 말이에요.
    - id: s-2016-14
      speaker: Russell
      english: Are you telling me I won't find out in this one?
      korean: 이 책에서는 안 밝혀진다는 말씀이세요?
    - id: s-2016-15
      speaker: Bookseller
      english: All I'm saying is that we're closed tomorrow.
      korean: 내일은 저희가 쉰다는 말씀만 드릴게요.
    - id: s-2016-16
      speaker: Russell
      english: Fine, give me both of them.
      korean: 알겠어요, 두 권 다 주세요.

- id: d-2017
  level: B1
  topic: Shopping
  title: Guessing her ring size
  voices: { Jeweler: female, Nolan: male, Chris: male-2 }
  sentences:
    - id: s-2017-00
      speaker: Nolan
      english: I'm planning to propose, but I don't know her ring size.
      korean: 청혼하려고 하는데 여자 친구 반지 사이즈를 몰라요.
      notes:
        - phrase: propose
          meaning: 청혼하다
          explanation: propose는 동사예요. '프러포즈'라는 명사는 proposal이라고 해요.
    - id: s-2017-01
      speaker: Jeweler
      english: Could you borrow one of her rings without her noticing?
      korean: 여자 친구분 몰래 반지를 하나 가져오실 수 있을까요?
    - id: s-2017-02
      speaker: Chris
      english: I'm her brother, and I've already taken care of that.
      korean: 제가 오빠인데요, 그건 벌써 해결했어요.
      notes:
        - phrase: taken care of
          meaning: 처리했다
          explanation: 사람을 돌본다는 뜻 말고 일을 알아서 해결한다는 뜻으로도 많이 써요.
    - id: s-2017-03
      speaker: Jeweler
      english: Excellent. Do you know which finger she wears it on?
      korean: 잘하셨어요. 어느 손가락에 끼는 반지인지 아세요?
    - id: s-2017-04
      speaker: Chris
      english: Nobody told me that was going to matter.
      korean: 그게 중요하다는 말은 아무도 안 해 줬는데요.
    - id: s-2017-05
      speaker: Nolan
      english: Now that I see it, I think it's her thumb ring.
      korean: 지금 보니까 엄지에 끼는 반지 같아요.
      notes:
        - phrase: Now that
          meaning: ~하고 보니
          explanation: 지금 상황이 달라져서 새로 알게 된 것을 말할 때 써요.
    - id: s-2017-06
      speaker: Jeweler
      english: Then let's go down two sizes and adjust it later if necessary.
      korean: 그럼 두 치수 작게 하고 필요하면 나중에 조절하죠.
    - id: s-2017-07
      speaker: Nolan
      english: Is there a charge for having it resized?
      korean: 사이즈 조절에 비용이 드나요?
    - id: s-2017-08
      speaker: Jeweler
      english: Not within the first year, so don't wait too long to ask her.
      korean: 1년 안에는 무료니까 청혼을 너무 미루지는 마세요.
    - id: s-2017-09
      speaker: Chris
      english: Can we hurry? I have to put this back before she gets home.
      korean: 좀 서두르면 안 될까요? 동생이 집에 오기 전에 갖다 놔야 해요.

- id: d-2018
  level: B1
  topic: Shopping
  title: Clearance means final sale
  voices: { Cashier: female, Arjun: male }
  sentences:
    - id: s-2018-00
      speaker: Cashier
      english: Just so you know, clearance items can't be returned or exchanged.
      korean: 참고로 재고 정리 상품은 반품이나 교환이 안 돼요.
      notes:
        - phrase: Just so you know
          meaning: 참고로 말씀드리면
          explanation: 상대가 묻지 않았지만 알아 둬야 할 정보를 꺼낼 때 써요.
    - id: s-2018-01
      speaker: Arjun
      english: In that case, I'd better try these pants on after all.
      korean: 그러면 이 바지는 역시 입어 보고 사야겠네요.

- id: d-2019
  level: B1
  topic: Shopping
  title: Forty kinds of white paint
  voices: { Simone: female, Clerk: male }
  sentences:
    - id: s-2019-00
      speaker: Simone
      english: I came in for white paint, and you have forty different whites.
      korean: 흰색 페인트를 사러 왔는데 흰색만 마흔 가지네요.
    - id: s-2019-01
      speaker: Clerk
      english: It mostly depends on how much light the room gets.
      korean: 방에 빛이 얼마나 드는지에 따라 고르시면 돼요.
      notes:
        - phrase: depends on
          meaning: ~에 따라 다르다
          explanation: on 뒤에는 명사도 오고 how나 what으로 시작하는 절도 와요.
    - id: s-2019-02
      speaker: Simone
      english: It's a small bedroom that faces north, so it's pretty dark.
      korean: 북향인 작은 침실이라 꽤 어두워요.
    - id: s-2019-03
      speaker: Clerk
      english: Then I'd stay away from the cool ones, or it'll look gray.
      korean: 그럼 차가운 톤은 피하세요. 안 그러면 회색으로 보여요.
      notes:
        - phrase: stay away from
          meaning: ~을 피하다
          explanation: 장소뿐 아니라 고르지 않는 게 좋은 상품이나 음식에도 써요.
    - id: s-2019-04
      speaker: Simone
      english: Honestly, I can't tell these three apart.
      korean: 솔직히 이 세 개는 구별이 안 돼요.
      notes:
        - phrase: tell these three apart
          meaning: 이 셋을 구별하다
          explanation: tell과 apart 사이에 서로 비슷한 대상을 넣어요.
    - id: s-2019-05
      speaker: Clerk
      english: You'll see the difference once they're on your wall.
      korean: 벽에 칠해 보시면 차이가 보일 거예요.
    - id: s-2019-06
      speaker: Clerk
      english: We can't take paint back after it's mixed, so start with samples.
      korean: 조색한 페인트는 반품이 안 되니까 샘플부터 써 보세요.
    - id: s-2019-07
      speaker: Simone
      english: I was hoping to finish the whole room today.
      korean: 오늘 방 전체를 끝내고 싶었는데요.
    - id: s-2019-08
      speaker: Clerk
      english: Most people who say that end up painting it twice.
      korean: 그렇게 말씀하시는 분들은 대부분 결국 두 번 칠하세요.
    - id: s-2019-09
      speaker: Simone
      english: All right, you've convinced me. I'll take the three samples.
      korean: 알겠어요, 듣고 보니 그러네요. 샘플 세 개 주세요.

- id: d-2020
  level: B1
  topic: Shopping
  title: The crib is on back order
  voices: { Marcus: male, Agent: female }
  sentences:
    - id: s-2020-00
      speaker: Marcus
      english: I ordered a crib six weeks ago, and it still hasn't shipped.
      korean: 6주 전에 아기 침대를 주문했는데 아직도 발송이 안 됐어요.
    - id: s-2020-01
      speaker: Agent
      english: I see it here. That model is on back order until May.
      korean: 확인됐습니다. 그 모델은 5월까지 입고 대기 상태예요.
      notes:
        - phrase: on back order
          meaning: 입고 대기 중인
          explanation: 주문은 받았지만 재고가 없어 발송이 밀려 있는 상태를 말해요.
    - id: s-2020-02
      speaker: Marcus
      english: The baby's due in April, and I doubt she'll wait.
      korean: 출산 예정이 4월인데 아기가 기다려 줄 것 같진 않네요.
      notes:
        - phrase: due
          meaning: 예정인
          explanation: 출산 예정일, 과제 마감일, 납부 기한에 모두 쓰는 말이에요.
    - id: s-2020-03
      speaker: Marcus
      english: Why didn't anyone let us know about the delay?
      korean: 늦어진다는 걸 왜 아무도 안 알려 줬죠?
    - id: s-2020-04
      speaker: Agent
      english: You were supposed to get an email, and I apologize for that.
      korean: 이메일이 갔어야 하는데 정말 죄송합니다.
      notes:
        - phrase: were supposed to
          meaning: ~하기로 되어 있었다
          explanation: 과거형으로 쓰면 예정대로 되지 않았다는 뜻이 담겨요.
    - id: s-2020-05
      speaker: Agent
      english: We do have the same crib in natural wood instead of white.
      korean: 같은 침대가 흰색 말고 원목색으로는 재고가 있어요.
    - id: s-2020-06
      speaker: Marcus
      english: Isn't that one fifty dollars more expensive?
      korean: 그건 50달러 더 비싸지 않나요?
    - id: s-2020-07
      speaker: Agent
      english: It is, but we'll cover the difference and ship it today.
      korean: 맞습니다만 차액은 저희가 부담하고 오늘 발송해 드릴게요.
    - id: s-2020-08
      speaker: Marcus
      english: Go ahead and switch it, and please send me the tracking number.
      korean: 그걸로 바꿔 주시고 운송장 번호도 보내 주세요.

- id: d-2021
  level: B1
  topic: Shopping
  title: A protection plan for a toaster
  voices: { Cashier: male, Odette: female }
  sentences:
    - id: s-2021-00
      speaker: Cashier
      english: Would you like to add a three-year warranty for twelve dollars?
      korean: 12달러에 3년 보증을 추가하시겠어요?
      notes:
        - phrase: warranty
          meaning: 품질 보증
          explanation: "'AS 기간'은 영어로 warranty예요. 기간이 남아 있으면 under warranty라고 해요."
    - id: s-2021-01
      speaker: Odette
      english: The toaster itself only costs nineteen, doesn't it?
      korean: 토스터 값이 19달러밖에 안 하지 않아요?
    - id: s-2021-02
      speaker: Cashier
      english: It does, but I get in trouble if I don't ask.
      korean: 맞아요, 그런데 안 여쭤보면 제가 혼나서요.
    - id: s-2021-03
      speaker: Odette
      english: Well, you asked very nicely, but I'll take my chances.
      korean: 친절하게 물어봐 주셨지만 그냥 운에 맡길게요.
      notes:
        - phrase: take my chances
          meaning: 운에 맡기다
          explanation: 위험이 있는 줄 알면서도 대비 없이 해 보겠다는 뜻이에요.

- id: d-2022
  level: B1
  topic: Shopping
  title: A fridge with a camera inside
  voices: { Salesman: male-2, Ruth: female, Glen: male }
  sentences:
    - id: s-2022-00
      speaker: Salesman
      english: This model has a touch screen and a camera on the inside.
      korean: 이 모델은 터치스크린이 있고 안에 카메라도 달려 있습니다.
    - id: s-2022-01
      speaker: Ruth
      english: Why would I need a camera in my refrigerator?
      korean: 냉장고 안에 카메라가 왜 필요하죠?
      notes:
        - phrase: Why would I
          meaning: 내가 왜 ~하겠어요?
          explanation: 이유가 궁금하다기보다 그럴 필요가 없다는 뜻을 담은 반문이에요.
    - id: s-2022-02
      speaker: Salesman
      english: You can check what's inside while you're at the supermarket.
      korean: 마트에서 장 보시다가 안에 뭐가 있는지 확인하실 수 있어요.
    - id: s-2022-03
      speaker: Glen
      english: That would come in handy. We own four jars of mustard.
      korean: 그거 쓸모 있겠는데. 우리 집에 머스터드가 네 병이잖아.
      notes:
        - phrase: come in handy
          meaning: 쓸모가 있다
          explanation: 늘 필요하진 않아도 가끔 요긴한 물건에 써요.
    - id: s-2022-04
      speaker: Ruth
      english: The more features it has, the more things can go wrong.
      korean: 기능이 많을수록 고장 날 데도 많아.
    - id: s-2022-05
      speaker: Ruth
      english: Our old one lasted twenty years, and all it did was stay cold.
      korean: 예전 냉장고는 차갑기만 했는데 20년을 썼잖아.
    - id: s-2022-06
      speaker: Salesman
      english: We have a basic one that uses less electricity, too.
      korean: 전기도 덜 먹는 기본형이 있습니다.
    - id: s-2022-07
      speaker: Glen
      english: Does it at least make its own ice?
      korean: 그래도 얼음은 나오죠?
    - id: s-2022-08
      speaker: Salesman
      english: It does, and we'll haul away your old one for free.
      korean: 나옵니다. 쓰시던 건 무료로 수거해 드리고요.
      notes:
        - phrase: haul away
          meaning: 실어 가다
          explanation: 헌 가전이나 가구처럼 크고 무거운 것을 수거해 갈 때 써요.
    - id: s-2022-09
      speaker: Ruth
      english: That sounds more like us, so could you show us that one?
      korean: 그게 저희한테 더 맞겠네요. 그걸 좀 보여 주시겠어요?

- id: d-2023
  level: B1
  topic: Shopping
  title: Store brand or name brand?
  voices: { Kofi: male, Elena: female }
  sentences:
    - id: s-2023-00
      speaker: Kofi
      english: Why are you putting my cereal back on the shelf?
      korean: 내 시리얼을 왜 도로 선반에 올려놔?
    - id: s-2023-01
      speaker: Elena
      english: Because the store brand is two dollars cheaper and tastes the same.
      korean: 마트 자체 상품이 2달러 더 싸고 맛도 똑같으니까.
      notes:
        - phrase: store brand
          meaning: 마트 자체 상품
          explanation: 한국에서 PB 상품이라고 부르는 것이에요. 유명 상표 제품은 name brand라고 해요.
    - id: s-2023-02
      speaker: Kofi
      english: I've eaten that cereal since I was six, so I'd know the difference.
      korean: 여섯 살 때부터 먹은 거라 난 다르면 바로 알아.
    - id: s-2023-03
      speaker: Elena
      english: Did you enjoy your breakfast this morning?
      korean: 오늘 아침은 맛있게 먹었어?
    - id: s-2023-04
      speaker: Kofi
      english: Yes, it was as good as ever. Why are you smiling?
      korean: 응, 늘 그렇듯 맛있었지. 왜 웃어?
      notes:
        - phrase: as good as ever
          meaning: 여전히 좋은
          explanation: 시간이 지나도 전과 다름없이 좋다는 뜻이에요.
    - id: s-2023-05
      speaker: Elena
      english: I've been refilling the same box since February.
      korean: 나 2월부터 같은 상자에 내용물만 채워 넣고 있었어.
    - id: s-2023-06
      speaker: Kofi
      english: I can't believe you did that behind my back.
      korean: 나 몰래 그런 짓을 하다니 믿을 수가 없다.
      notes:
        - phrase: behind my back
          meaning: 나 몰래
          explanation: 내가 알면 싫어할 일을 숨기고 했을 때 써요.
    - id: s-2023-07
      speaker: Kofi
      english: Please tell me the ketchup is still real.
      korean: 케첩은 아직 진짜라고 말해 줘.
    - id: s-2023-08
      speaker: Elena
      english: Let's keep moving. We're blocking the aisle.
      korean: 얼른 가자. 우리가 통로를 막고 있네.

- id: d-2024
  level: B1
  topic: Shopping
  title: Two cases of water per customer
  voices: { Cashier: female, Lamar: male }
  sentences:
    - id: s-2024-00
      speaker: Cashier
      english: Sorry, but with the storm coming, it's two cases of water per customer.
      korean: 죄송하지만 폭풍 예보 때문에 생수는 한 분당 두 상자까지예요.
      notes:
        - phrase: per customer
          meaning: 손님 한 명당
          explanation: 구매 수량 제한을 알릴 때 써요. per 뒤에는 관사 없이 단수가 와요.
    - id: s-2024-01
      speaker: Lamar
      english: The other two are for my neighbor, who's too old to drive.
      korean: 나머지 둘은 이웃 어르신 거예요. 연세가 많아서 운전을 못 하시거든요.
    - id: s-2024-02
      speaker: Cashier
      english: I believe you, but I'm not allowed to make exceptions.
      korean: 그러시겠지만 제가 예외를 둘 수는 없어요.
      notes:
        - phrase: make exceptions
          meaning: 예외를 두다
          explanation: 규정을 한 번만 봐 달라고 할 때는 Can you make an exception?이라고 해요.
    - id: s-2024-03
      speaker: Lamar
      english: Okay, take two off, and she and I will share.
      korean: 알겠어요, 두 개는 빼 주세요. 그분이랑 나눠 쓸게요.

- id: d-2025
  level: B1
  topic: Shopping
  title: A broken vase in the gift shop
  voices: { Owner: male, Bridget: female }
  sentences:
    - id: s-2025-00
      speaker: Bridget
      english: I'm so sorry, I knocked over a vase with my backpack.
      korean: 정말 죄송해요, 배낭으로 꽃병을 쳐서 넘어뜨렸어요.
      notes:
        - phrase: knocked over
          meaning: 쳐서 넘어뜨렸다
          explanation: 서 있던 물건을 실수로 건드려 쓰러뜨렸을 때 써요.
    - id: s-2025-01
      speaker: Owner
      english: Don't touch the pieces, or you might cut yourself.
      korean: 조각은 만지지 마세요. 베일 수 있어요.
    - id: s-2025-02
      speaker: Bridget
      english: I turned around too fast and forgot I was wearing it.
      korean: 배낭 멘 걸 깜빡하고 너무 급하게 돌아섰어요.
    - id: s-2025-03
      speaker: Bridget
      english: Please tell me how much I owe you.
      korean: 얼마를 물어 드리면 될지 말씀해 주세요.
    - id: s-2025-04
      speaker: Owner
      english: It was sixty dollars, but it's partly my fault.
      korean: 60달러짜리인데 제 잘못도 있어요.
    - id: s-2025-05
      speaker: Owner
      english: My wife has been telling me to move that shelf for years.
      korean: 아내가 몇 년째 그 선반 좀 옮기라고 했거든요.
    - id: s-2025-06
      speaker: Bridget
      english: Still, I wouldn't feel right if I just walked out.
      korean: 그래도 그냥 나가면 제 마음이 편치 않을 것 같아요.
      notes:
        - phrase: wouldn't feel right
          meaning: 마음이 편치 않을 것이다
          explanation: 양심에 걸려서 그렇게는 못 하겠다는 뜻이에요.
    - id: s-2025-07
      speaker: Owner
      english: Then buy a few postcards, and we'll call it even.
      korean: 그럼 엽서나 몇 장 사 주시고 없던 일로 하죠.
      notes:
        - phrase: call it even
          meaning: 서로 빚이 없는 걸로 치다
          explanation: 금액이 꼭 맞지 않아도 그걸로 셈을 끝내자는 말이에요.
    - id: s-2025-08
      speaker: Bridget
      english: I'll take ten, and I'll leave my backpack by the door.
      korean: 열 장 살게요. 배낭은 문 옆에 내려놓고요.

- id: d-2026
  level: B1
  topic: Shopping
  title: Waterproof or water-resistant?
  voices: { Dohyun: male, Clerk: female }
  sentences:
    - id: s-2026-00
      speaker: Dohyun
      english: Why is this jacket so much cheaper than the one next to it?
      korean: 이 재킷은 왜 옆에 있는 것보다 훨씬 싸요?
    - id: s-2026-01
      speaker: Clerk
      english: That one's fully waterproof, while this one's only water-resistant.
      korean: 저건 완전 방수고 이건 생활 방수만 돼요.
      notes:
        - phrase: water-resistant
          meaning: 생활 방수가 되는
          explanation: 가벼운 비나 물방울만 막아 준다는 뜻으로, waterproof보다 약해요.
    - id: s-2026-02
      speaker: Dohyun
      english: What does that mean in actual rain?
      korean: 실제로 비가 올 때는 어떻다는 거예요?
    - id: s-2026-03
      speaker: Clerk
      english: You'll stay dry for about twenty minutes, and then you'll get soaked.
      korean: 20분쯤은 괜찮다가 그 뒤로는 흠뻑 젖어요.
      notes:
        - phrase: get soaked
          meaning: 흠뻑 젖다
          explanation: 속까지 다 젖었다는 뜻으로 get wet보다 훨씬 강해요.
    - id: s-2026-04
      speaker: Dohyun
      english: I'm going hiking in Oregon for a week in November.
      korean: 11월에 오리건으로 일주일 동안 등산을 가거든요.
    - id: s-2026-05
      speaker: Clerk
      english: Then the expensive one is definitely worth the money.
      korean: 그럼 비싼 쪽이 확실히 돈값을 해요.
      notes:
        - phrase: worth the money
          meaning: 돈값을 하는
          explanation: worth 뒤에는 전치사 없이 명사나 동사의 ing형이 바로 와요.
    - id: s-2026-06
      speaker: Dohyun
      english: I was afraid of that. It's way over my budget.
      korean: 그럴 것 같았어요. 예산을 한참 넘네요.
    - id: s-2026-07
      speaker: Clerk
      english: Last year's version is in the back for forty percent off.
      korean: 작년 모델이 안쪽에 있는데 40퍼센트 할인해요.
    - id: s-2026-08
      speaker: Clerk
      english: The only thing they've changed is the color of the zipper.
      korean: 바뀐 건 지퍼 색깔뿐이에요.
    - id: s-2026-09
      speaker: Dohyun
      english: Could you check whether you have it in a large?
      korean: 그게 라지 사이즈로 있는지 확인해 주시겠어요?

- id: d-2027
  level: B1
  topic: Shopping
  title: A second opinion from a stranger
  voices: { Vera: female, Shopper: male }
  sentences:
    - id: s-2027-00
      speaker: Vera
      english: Sorry to bother you, but you're about the same size as my husband.
      korean: 실례지만 저희 남편이랑 체격이 비슷하셔서요.
      notes:
        - phrase: Sorry to bother you
          meaning: 번거롭게 해서 죄송한데요
          explanation: 모르는 사람이나 바쁜 사람에게 부탁을 꺼낼 때 먼저 하는 말이에요.
    - id: s-2027-01
      speaker: Vera
      english: Would you wear a medium or a large in this sweater?
      korean: 이 스웨터라면 미디엄을 입으시겠어요, 라지를 입으시겠어요?
    - id: s-2027-02
      speaker: Shopper
      english: I'd tell people I'm a medium, but I'd buy the large.
      korean: 남들한테는 미디엄이라고 하겠지만 사는 건 라지로 사죠.
    - id: s-2027-03
      speaker: Vera
      english: You sound exactly like him, so I'll get the large.
      korean: 말씀하시는 것도 남편이랑 똑같네요. 라지로 살게요.

- id: d-2028
  level: B1
  topic: Shopping
  title: Twelve keyboards by mistake
  voices: { Agent: female, Stefan: male }
  sentences:
    - id: s-2028-00
      speaker: Stefan
      english: I ordered one keyboard, and you've sent me a case of twelve.
      korean: 키보드를 하나 주문했는데 열두 개들이 한 상자가 왔어요.
    - id: s-2028-01
      speaker: Agent
      english: Oh dear. Let me make sure you weren't charged for all of them.
      korean: 이런. 전부 결제된 건 아닌지 확인해 볼게요.
      notes:
        - phrase: make sure
          meaning: 확실히 해 두다
          explanation: 문제가 없는지 확인할 내용을 뒤에 문장으로 붙여요.
    - id: s-2028-02
      speaker: Agent
      english: No, it seems the warehouse put your label on the whole box.
      korean: 아니네요, 창고에서 상자째로 송장을 붙인 것 같아요.
    - id: s-2028-03
      speaker: Stefan
      english: My roommate thinks I should keep quiet and sell them.
      korean: 룸메이트는 그냥 입 다물고 팔라고 하더라고요.
    - id: s-2028-04
      speaker: Agent
      english: Well, we really appreciate your honesty.
      korean: 솔직하게 알려 주셔서 정말 감사합니다.
    - id: s-2028-05
      speaker: Agent
      english: Could you drop off the extra ones at the post office?
      korean: 나머지는 우체국에 맡겨 주실 수 있을까요?
      notes:
        - phrase: drop off
          meaning: 갖다 맡기다
          explanation: 물건을 어떤 곳에 들러 놓고 온다는 뜻으로, pick up의 반대예요.
    - id: s-2028-06
      speaker: Stefan
      english: I don't have a car, and the box weighs a ton.
      korean: 제가 차가 없는데 상자가 엄청 무거워요.
      notes:
        - phrase: weighs a ton
          meaning: 엄청 무겁다
          explanation: 1톤이나 나간다고 과장하는 일상 표현이에요.
    - id: s-2028-07
      speaker: Agent
      english: Then I'll send a driver tomorrow, and your keyboard is free.
      korean: 그럼 내일 기사님을 보내 드리고 고객님 키보드 값은 안 받을게요.
    - id: s-2028-08
      speaker: Stefan
      english: Great, I'll tape up the box and have it ready by nine.
      korean: 좋아요, 상자를 테이프로 봉해서 9시까지 준비해 둘게요.

- id: d-2029
  level: B1
  topic: Shopping
  title: In case she already has it
  voices: { Cashier: male, Noor: female }
  sentences:
    - id: s-2029-00
      speaker: Noor
      english: This game is for my niece, but she may already have it.
      korean: 조카 줄 게임인데 이미 갖고 있을지도 몰라요.
    - id: s-2029-01
      speaker: Cashier
      english: I'll put a gift receipt in the bag so she can exchange it.
      korean: 교환할 수 있게 봉투에 선물용 영수증을 넣어 드릴게요.
      notes:
        - phrase: gift receipt
          meaning: 선물용 영수증
          explanation: 가격이 찍히지 않은 영수증이에요. 받은 사람이 직접 교환할 수 있게 선물과 함께 줘요.
    - id: s-2029-02
      speaker: Noor
      english: It won't show that I got it for half price, will it?
      korean: 반값에 산 건 거기 안 나오죠?

- id: d-2030
  level: B1
  topic: Shopping
  title: Was the outlet worth the drive?
  voices: { Jin: male, Abby: female }
  sentences:
    - id: s-2030-00
      speaker: Abby
      english: So, how did your big trip to the outlet mall go?
      korean: 그래서, 벼르던 아웃렛 나들이는 어땠어?
    - id: s-2030-01
      speaker: Jin
      english: It took two hours to get there and another to park.
      korean: 가는 데 두 시간, 주차하는 데 또 한 시간 걸렸어.
    - id: s-2030-02
      speaker: Jin
      english: The place was so packed that there were lines outside the stores.
      korean: 사람이 어찌나 많은지 매장 밖까지 줄을 섰더라.
      notes:
        - phrase: packed
          meaning: 사람이 꽉 찬
          explanation: crowded보다 더 붐벼서 발 디딜 틈이 없는 느낌이에요.
    - id: s-2030-03
      speaker: Abby
      english: Did you at least find the boots you wanted?
      korean: 그래도 사고 싶던 부츠는 찾았어?
    - id: s-2030-04
      speaker: Jin
      english: They had them in every size except mine.
      korean: 내 사이즈만 빼고 다 있더라.
    - id: s-2030-05
      speaker: Abby
      english: Don't tell me you came home empty-handed.
      korean: 설마 빈손으로 온 건 아니지?
      notes:
        - phrase: empty-handed
          meaning: 빈손으로
          explanation: 아무것도 못 얻고 돌아올 때나 선물 없이 방문할 때 써요.
    - id: s-2030-06
      speaker: Jin
      english: After all that driving, I felt like I had to buy something.
      korean: 그렇게 운전해서 갔는데 뭐라도 사야 할 것 같더라고.
    - id: s-2030-07
      speaker: Jin
      english: So I ended up with a waffle maker and three belts.
      korean: 그래서 결국 와플 기계 하나랑 벨트 세 개를 샀어.
      notes:
        - phrase: ended up with
          meaning: 결국 ~을 갖게 됐다
          explanation: 처음 계획과 다른 결과가 됐을 때 써요.
    - id: s-2030-08
      speaker: Abby
      english: Well, I'm free for breakfast on Sunday if that helps.
      korean: 뭐, 위로가 된다면 나 일요일 아침에 시간 돼.
