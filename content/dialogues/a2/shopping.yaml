- id: d-1900
  level: A2
  topic: Shopping
  title: A sweater from my aunt
  voices: { Colin: male, Clerk: female }
  sentences:
    - id: s-1900-00
      speaker: Colin
      english: I'd like to exchange this sweater.
      korean: 이 스웨터를 교환하고 싶은데요.
      notes:
        - phrase: exchange
          meaning: 교환하다
          explanation: 산 물건을 다른 것으로 바꿀 때는 change보다 exchange가 정확해요.
    - id: s-1900-01
      speaker: Clerk
      english: Is there anything wrong with it?
      korean: 제품에 문제가 있나요?
      notes:
        - phrase: anything wrong with
          meaning: ~에 무슨 문제라도
          explanation: 교환이나 반품 때 직원이 흔히 묻는 말이에요. 문제가 있는 대상은 with 뒤에 와요.
    - id: s-1900-02
      speaker: Colin
      english: No, it's just way too small.
      korean: 아니요, 그냥 너무 작아서요.
    - id: s-1900-03
      speaker: Colin
      english: My aunt still thinks I'm fifteen.
      korean: 이모는 제가 아직 열다섯 살인 줄 아세요.
    - id: s-1900-04
      speaker: Clerk
      english: We have it in a large.
      korean: 라지 사이즈가 있어요.
    - id: s-1900-05
      speaker: Colin
      english: Does the large have a bear on it, too?
      korean: 라지에도 곰이 그려져 있어요?
    - id: s-1900-06
      speaker: Clerk
      english: Yes, but you can choose a different style.
      korean: 네, 그런데 다른 디자인으로 고르셔도 돼요.
    - id: s-1900-07
      speaker: Colin
      english: No, she's going to ask for a photo.
      korean: 아니에요, 이모가 사진 보내 달라고 하실 거예요.
      notes:
        - phrase: ask for
          meaning: ~을 달라고 하다
          explanation: ask만 쓰면 묻는 것이고, for를 붙이면 무언가를 요청하는 거예요.
    - id: s-1900-08
      speaker: Clerk
      english: Then I'll get you a bigger bear.
      korean: 그럼 더 큰 곰으로 갖다 드릴게요.

- id: d-1901
  level: A2
  topic: Shopping
  title: Could you wrap it?
  voices: { Alma: female, Cashier: male }
  sentences:
    - id: s-1901-00
      speaker: Alma
      english: Could you wrap this for me?
      korean: 이거 포장해 주실 수 있어요?
      notes:
        - phrase: wrap
          meaning: 포장하다
          explanation: 선물을 종이로 쌀 때 써요. w는 소리 나지 않아요.
    - id: s-1901-01
      speaker: Cashier
      english: Sure. Would you like gold or silver paper?
      korean: 그럼요. 포장지는 금색과 은색 중에 뭘로 하시겠어요?
    - id: s-1901-02
      speaker: Alma
      english: Silver, and please take off the price tag first.
      korean: 은색이요, 그리고 가격표부터 떼 주세요.

- id: d-1902
  level: A2
  topic: Shopping
  title: Sold out by noon
  voices: { Ravi: male, Clerk: female }
  sentences:
    - id: s-1902-00
      speaker: Ravi
      english: Do you have any fans left?
      korean: 선풍기 남은 거 있어요?
    - id: s-1902-01
      speaker: Clerk
      english: Sorry, we sold out this morning.
      korean: 죄송해요, 오늘 아침에 다 팔렸어요.
      notes:
        - phrase: sold out
          meaning: 다 팔렸다
          explanation: 가게를 주어로 해도 되고, 물건을 주어로 They're sold out이라고 해도 돼요.

- id: d-1903
  level: A2
  topic: Shopping
  title: A lighter suitcase
  voices: { Clerk: male, Bonnie: female }
  sentences:
    - id: s-1903-00
      speaker: Clerk
      english: Are you planning a trip?
      korean: 여행 가세요?
    - id: s-1903-01
      speaker: Bonnie
      english: Yes, and my old suitcase lost a wheel.
      korean: 네, 그런데 쓰던 캐리어 바퀴가 하나 빠졌어요.
      notes:
        - phrase: suitcase
          meaning: 여행 가방, 캐리어
          explanation: 바퀴 달린 여행 가방은 carrier가 아니라 suitcase라고 해요.
    - id: s-1903-02
      speaker: Clerk
      english: These two are our best ones.
      korean: 이 두 개가 제일 좋은 제품이에요.
    - id: s-1903-03
      speaker: Bonnie
      english: What's the difference between them?
      korean: 둘이 뭐가 달라요?
      notes:
        - phrase: the difference between
          meaning: ~ 사이의 차이
          explanation: 비슷해 보이는 두 상품을 비교해 달라고 할 때 유용해요.
    - id: s-1903-04
      speaker: Clerk
      english: The black one is stronger.
      korean: 검은색이 더 튼튼해요.
    - id: s-1903-05
      speaker: Clerk
      english: The orange one is a lot lighter.
      korean: 주황색은 훨씬 가볍고요.
      notes:
        - phrase: a lot lighter
          meaning: 훨씬 가벼운
          explanation: 비교급 앞에 a lot을 붙이면 차이가 크다는 뜻이에요.
    - id: s-1903-06
      speaker: Bonnie
      english: Wow, I can lift it with one finger.
      korean: 와, 손가락 하나로도 들리네요.
    - id: s-1903-07
      speaker: Bonnie
      english: Can I take it on the plane?
      korean: 기내에 들고 탈 수 있어요?
    - id: s-1903-08
      speaker: Clerk
      english: No, you'll have to check it.
      korean: 아니요, 부치셔야 해요.
      notes:
        - phrase: check it
          meaning: (짐을) 부치다
          explanation: 비행기 짐 이야기에서 check는 확인이 아니라 수하물로 맡긴다는 뜻이에요.
    - id: s-1903-09
      speaker: Bonnie
      english: Well, orange will be easy to find.
      korean: 뭐, 주황색이니까 찾기는 쉽겠네요.

- id: d-1904
  level: A2
  topic: Shopping
  title: My first suit
  voices: { Clerk: female, Danny: male, Uncle Ray: male-2 }
  sentences:
    - id: s-1904-00
      speaker: Clerk
      english: Hello, who are we shopping for today?
      korean: 안녕하세요, 오늘은 어느 분 옷을 보세요?
    - id: s-1904-01
      speaker: Uncle Ray
      english: This young man needs his first suit.
      korean: 이 친구가 첫 정장이 필요해서요.
    - id: s-1904-02
      speaker: Danny
      english: I have a job interview on Monday.
      korean: 월요일에 면접이 있어요.
    - id: s-1904-03
      speaker: Clerk
      english: How exciting! What size do you wear?
      korean: 설레시겠어요! 사이즈가 어떻게 되세요?
      notes:
        - phrase: What size do you wear
          meaning: 사이즈가 어떻게 되세요?
          explanation: 옷과 신발에 모두 쓰는 질문이에요. I wear a medium처럼 답해요.
    - id: s-1904-04
      speaker: Danny
      english: I'm not sure. I usually wear T-shirts.
      korean: 잘 모르겠어요. 주로 티셔츠만 입어서요.
    - id: s-1904-05
      speaker: Clerk
      english: Let's start with this dark blue jacket.
      korean: 이 남색 재킷부터 입어 보죠.
    - id: s-1904-06
      speaker: Danny
      english: It's a bit tight in the shoulders.
      korean: 어깨가 좀 끼어요.
      notes:
        - phrase: tight in the shoulders
          meaning: 어깨가 끼는
          explanation: tight in 뒤에 끼는 부위를 넣어요. 헐렁하면 loose예요.
    - id: s-1904-07
      speaker: Clerk
      english: Then try the next size up.
      korean: 그럼 한 치수 큰 걸로 입어 보세요.
      notes:
        - phrase: the next size up
          meaning: 한 치수 큰 것
          explanation: 정확한 숫자를 몰라도 쓸 수 있어요. 한 치수 작은 것은 down으로 바꿔요.
    - id: s-1904-08
      speaker: Danny
      english: That's better. Now I can move my arms.
      korean: 낫네요. 이제 팔이 움직여요.
    - id: s-1904-09
      speaker: Uncle Ray
      english: You look just like your father.
      korean: 네 아버지랑 똑 닮았구나.
    - id: s-1904-10
      speaker: Danny
      english: Uncle Ray, are you crying?
      korean: 삼촌, 우세요?
    - id: s-1904-11
      speaker: Uncle Ray
      english: No, there's something in my eye.
      korean: 아니, 눈에 뭐가 들어가서 그래.
    - id: s-1904-12
      speaker: Clerk
      english: It's two hundred dollars with the pants.
      korean: 바지까지 해서 200달러예요.
    - id: s-1904-13
      speaker: Danny
      english: Do you have anything cheaper?
      korean: 좀 더 싼 건 없나요?
      notes:
        - phrase: anything cheaper
          meaning: 더 싼 것
          explanation: anything을 꾸미는 형용사는 뒤에 와요.
    - id: s-1904-14
      speaker: Uncle Ray
      english: Don't worry about the price. It's my gift.
      korean: 가격은 걱정 마. 삼촌 선물이야.
    - id: s-1904-15
      speaker: Danny
      english: Really? I don't know what to say.
      korean: 정말요? 뭐라고 말씀드려야 할지 모르겠어요.
      notes:
        - phrase: what to say
          meaning: 무슨 말을 해야 할지
          explanation: 너무 고맙거나 놀라서 말문이 막힐 때 I don't know 뒤에 붙여요.
    - id: s-1904-16
      speaker: Uncle Ray
      english: Just don't say that on Monday.
      korean: 월요일에는 그 말 하면 안 된다.
    - id: s-1904-17
      speaker: Clerk
      english: Now, let's find you a tie.
      korean: 자, 이제 넥타이를 골라 볼까요.

- id: d-1905
  level: A2
  topic: Shopping
  title: Trouble at the self-checkout
  voices: { Gloria: female, Staff: male }
  sentences:
    - id: s-1905-00
      speaker: Gloria
      english: Excuse me, this machine stopped again.
      korean: 저기요, 이 기계가 또 멈췄어요.
    - id: s-1905-01
      speaker: Staff
      english: Did you put your purse down there?
      korean: 혹시 거기에 핸드백 올려놓으셨어요?
    - id: s-1905-02
      speaker: Gloria
      english: Yes, was that a mistake?
      korean: 네, 그러면 안 되나요?
    - id: s-1905-03
      speaker: Staff
      english: The machine thinks you didn't pay for it.
      korean: 기계가 계산 안 한 물건인 줄 알아요.
      notes:
        - phrase: pay for
          meaning: ~의 값을 내다
          explanation: 사는 물건 앞에는 for가 필요해요. 금액 앞에는 붙이지 않아요.
    - id: s-1905-04
      speaker: Gloria
      english: I paid for it ten years ago!
      korean: 10년 전에 계산했는데요!
    - id: s-1905-05
      speaker: Staff
      english: Just pick it up, and it'll work.
      korean: 가방만 드시면 될 거예요.
    - id: s-1905-06
      speaker: Gloria
      english: Okay. And how do I scan these onions?
      korean: 네. 그런데 이 양파는 어떻게 찍어요?
      notes:
        - phrase: scan
          meaning: (바코드를) 찍다
          explanation: 계산대에서 바코드를 읽히는 것을 scan이라고 해요.
    - id: s-1905-07
      speaker: Staff
      english: Put them here and touch the picture.
      korean: 여기 올리고 그림을 누르세요.
    - id: s-1905-08
      speaker: Gloria
      english: Could you stay until I'm done?
      korean: 다 할 때까지 옆에 있어 주실래요?
      notes:
        - phrase: until I'm done
          meaning: 내가 끝낼 때까지
          explanation: 앞으로의 일이어도 until 뒤에는 현재형을 써요.
    - id: s-1905-09
      speaker: Staff
      english: Of course. I'm not going anywhere.
      korean: 그럼요. 어디 안 갈게요.

- id: d-1906
  level: A2
  topic: Shopping
  title: These jeans are too long
  voices: { Sungmin: male, Clerk: female }
  sentences:
    - id: s-1906-00
      speaker: Sungmin
      english: I love these jeans, but they're too long.
      korean: 이 청바지 마음에 드는데 너무 길어요.
    - id: s-1906-01
      speaker: Clerk
      english: We can make them shorter for you.
      korean: 기장을 줄여 드릴 수 있어요.
      notes:
        - phrase: make them shorter
          meaning: 길이를 줄이다
          explanation: 바지는 한 벌이어도 복수라서 it이 아니라 them으로 받아요.
    - id: s-1906-02
      speaker: Sungmin
      english: Does that cost extra?
      korean: 추가 비용이 드나요?
      notes:
        - phrase: cost extra
          meaning: 돈이 더 들다
          explanation: 수선이나 배송이 가격에 포함되는지 확인할 때 써요.
    - id: s-1906-03
      speaker: Clerk
      english: No, it's free, but it takes three days.
      korean: 아니요, 무료인데 사흘 걸려요.
    - id: s-1906-04
      speaker: Sungmin
      english: Oh, I wanted to wear them tonight.
      korean: 아, 오늘 저녁에 입고 싶었는데요.
    - id: s-1906-05
      speaker: Clerk
      english: You could roll them up for tonight.
      korean: 오늘은 접어서 입으셔도 돼요.
      notes:
        - phrase: roll them up
          meaning: 걷어 올리다
          explanation: 바짓단이나 소매를 말아 올릴 때 써요.
    - id: s-1906-06
      speaker: Clerk
      english: Then bring them back with the receipt.
      korean: 그런 다음 영수증하고 같이 가져오세요.
    - id: s-1906-07
      speaker: Sungmin
      english: Won't that look strange?
      korean: 이상해 보이지 않을까요?
    - id: s-1906-08
      speaker: Clerk
      english: Not at all. I wear mine that way.
      korean: 전혀요. 저도 그렇게 입어요.

- id: d-1907
  level: A2
  topic: Shopping
  title: The sign said three dollars
  voices: { Cashier: male, Keisha: female }
  sentences:
    - id: s-1907-00
      speaker: Cashier
      english: Your total is nineteen dollars.
      korean: 모두 19달러입니다.
    - id: s-1907-01
      speaker: Keisha
      english: That seems a little high.
      korean: 좀 많이 나온 것 같은데요.
    - id: s-1907-02
      speaker: Keisha
      english: How much were the strawberries?
      korean: 딸기가 얼마로 찍혔어요?
    - id: s-1907-03
      speaker: Cashier
      english: They were six dollars.
      korean: 6달러요.
    - id: s-1907-04
      speaker: Keisha
      english: But the sign said three.
      korean: 그런데 안내판에는 3달러라고 돼 있었어요.
      notes:
        - phrase: the sign said
          meaning: 안내판에 ~라고 쓰여 있었다
          explanation: 글로 적힌 내용도 영어에서는 say로 말해요.
    - id: s-1907-05
      speaker: Cashier
      english: Hold on, I'll go and check.
      korean: 잠시만요, 가서 확인해 볼게요.
      notes:
        - phrase: Hold on
          meaning: 잠깐만요
          explanation: 전화뿐 아니라 마주 보고 기다려 달라고 할 때도 써요.
    - id: s-1907-06
      speaker: Cashier
      english: You're right. We forgot to change the sign.
      korean: 맞네요. 저희가 안내판 바꾸는 걸 깜빡했어요.
      notes:
        - phrase: forgot to
          meaning: ~하는 것을 잊었다
          explanation: 해야 할 일을 잊고 못 했을 때 to와 동사를 붙여요.
    - id: s-1907-07
      speaker: Keisha
      english: So which price do I pay?
      korean: 그럼 어느 가격으로 내요?
    - id: s-1907-08
      speaker: Cashier
      english: Three dollars. It was our mistake.
      korean: 3달러요. 저희 실수니까요.

- id: d-1908
  level: A2
  topic: Shopping
  title: One broken egg
  voices: { Cashier: female, Pete: male }
  sentences:
    - id: s-1908-00
      speaker: Cashier
      english: Oh, one of these eggs is broken.
      korean: 어, 달걀 하나가 깨졌네요.
      notes:
        - phrase: one of these eggs
          meaning: 이 달걀들 중 하나
          explanation: 주어가 one이라서 뒤에 are가 아니라 is가 와요.
    - id: s-1908-01
      speaker: Pete
      english: I didn't see that. Can I get another carton?
      korean: 못 봤네요. 다른 걸로 가져와도 돼요?
    - id: s-1908-02
      speaker: Cashier
      english: Sure, I'll bag the rest for you.
      korean: 그럼요, 나머지는 담아 놓을게요.
    - id: s-1908-03
      speaker: Pete
      english: Great, I'll be right back.
      korean: 네, 금방 올게요.
      notes:
        - phrase: be right back
          meaning: 금방 돌아오다
          explanation: 잠깐 자리를 뜰 때 써요. 여기서 right는 '바로'라는 뜻이에요.

- id: d-1909
  level: A2
  topic: Shopping
  title: A plant that won't die
  voices: { Oscar: male, Owner: female }
  sentences:
    - id: s-1909-00
      speaker: Oscar
      english: I need a plant that's hard to kill.
      korean: 웬만해선 안 죽는 식물이 필요해요.
    - id: s-1909-01
      speaker: Owner
      english: What happened to your last one?
      korean: 지난번 건 어떻게 됐는데요?
      notes:
        - phrase: What happened to
          meaning: ~은 어떻게 됐어요?
          explanation: 사람이나 물건에 무슨 일이 생겼는지 물을 때 to 뒤에 대상을 넣어요.
    - id: s-1909-02
      speaker: Oscar
      english: I watered it every day, but it died.
      korean: 매일 물을 줬는데 죽었어요.
      notes:
        - phrase: watered
          meaning: 물을 줬다
          explanation: water는 동사로 쓰면 식물에 물을 준다는 뜻이에요.
    - id: s-1909-03
      speaker: Owner
      english: That's probably why it died.
      korean: 아마 그래서 죽었을 거예요.
    - id: s-1909-04
      speaker: Owner
      english: Does your room get much sun?
      korean: 방에 해는 잘 들어요?
      notes:
        - phrase: get much sun
          meaning: 해가 많이 들다
          explanation: 영어에서는 방을 주어로 해서 햇빛을 받는다고 말해요.
    - id: s-1909-05
      speaker: Oscar
      english: Only for an hour in the morning.
      korean: 아침에 한 시간만요.
    - id: s-1909-06
      speaker: Owner
      english: Then this snake plant is perfect.
      korean: 그럼 이 산세비에리아가 딱이에요.
    - id: s-1909-07
      speaker: Owner
      english: Give it water once a month.
      korean: 물은 한 달에 한 번 주세요.
    - id: s-1909-08
      speaker: Oscar
      english: What should I do on the other days?
      korean: 다른 날에는 뭘 해 줘야 돼요?
    - id: s-1909-09
      speaker: Owner
      english: Nothing. Please just leave it alone.
      korean: 아무것도요. 제발 그냥 내버려 두세요.
      notes:
        - phrase: leave it alone
          meaning: 가만히 두다
          explanation: 만지거나 간섭하지 말라는 뜻으로 사람에게도 써요.
    - id: s-1909-10
      speaker: Oscar
      english: Okay. I'll take the one in the white pot.
      korean: 알겠어요. 흰 화분에 있는 걸로 할게요.

- id: d-1910
  level: A2
  topic: Shopping
  title: A gift for a new baby
  voices: { Irene: female, Kyle: male }
  sentences:
    - id: s-1910-00
      speaker: Irene
      english: Look at these tiny shoes!
      korean: 이 조그만 신발 좀 봐!
    - id: s-1910-01
      speaker: Kyle
      english: The baby was born last week.
      korean: 아기 지난주에 태어났잖아.
    - id: s-1910-02
      speaker: Kyle
      english: She isn't going to walk anywhere.
      korean: 걸어서 어디 갈 일이 없어.
    - id: s-1910-03
      speaker: Irene
      english: Okay, what about these pajamas?
      korean: 그래, 그럼 이 잠옷은?
    - id: s-1910-04
      speaker: Kyle
      english: Nice, but let's get a bigger size.
      korean: 좋은데, 더 큰 사이즈로 사자.
    - id: s-1910-05
      speaker: Kyle
      english: Babies grow out of clothes so quickly.
      korean: 아기들은 옷이 금방 작아지거든.
      notes:
        - phrase: grow out of
          meaning: 자라서 ~을 못 입게 되다
          explanation: 옷이 작아진다고 하지 않고, 아이가 자라 옷을 벗어난다고 표현해요.
    - id: s-1910-06
      speaker: Irene
      english: How do you know all this?
      korean: 넌 이런 걸 어떻게 다 알아?
    - id: s-1910-07
      speaker: Kyle
      english: I have four younger sisters.
      korean: 나 여동생이 넷이야.
    - id: s-1910-08
      speaker: Irene
      english: All right, let's go with the pajamas.
      korean: 좋아, 잠옷으로 하자.
      notes:
        - phrase: go with
          meaning: ~으로 정하다
          explanation: 여러 후보를 놓고 고민하다가 하나를 고를 때 써요.
    - id: s-1910-09
      speaker: Irene
      english: But I'm getting the shoes anyway.
      korean: 그래도 신발은 살 거야.
      notes:
        - phrase: anyway
          meaning: 그래도
          explanation: 문장 끝에 붙이면 앞에서 들은 이유와 상관없이 하겠다는 뜻이에요.

- id: d-1911
  level: A2
  topic: Shopping
  title: Sunscreen for dry skin
  voices: { Clerk: male, Eunji: female }
  sentences:
    - id: s-1911-00
      speaker: Clerk
      english: Are you finding everything okay?
      korean: 물건은 잘 찾고 계세요?
      notes:
        - phrase: finding everything okay
          meaning: 찾는 데 불편이 없는
          explanation: 미국 매장 직원의 단골 인사예요. 도움이 필요 없으면 Yes, thanks라고 해요.
    - id: s-1911-01
      speaker: Eunji
      english: Actually, I need some sunscreen.
      korean: 실은 선크림이 필요해요.
      notes:
        - phrase: sunscreen
          meaning: 선크림
          explanation: 미국에서는 sun cream보다 sunscreen이라고 해요.
    - id: s-1911-02
      speaker: Eunji
      english: My last one made my face white.
      korean: 지난번 건 바르면 얼굴이 하얗게 떴어요.
    - id: s-1911-03
      speaker: Clerk
      english: Is your skin dry or oily?
      korean: 피부가 건성이세요, 지성이세요?
    - id: s-1911-04
      speaker: Eunji
      english: It's dry, especially in winter.
      korean: 건성이에요, 특히 겨울에요.
    - id: s-1911-05
      speaker: Clerk
      english: Try a little of this on your hand.
      korean: 이걸 손에 조금 발라 보세요.
    - id: s-1911-06
      speaker: Eunji
      english: It feels nice, but it smells like coconut.
      korean: 느낌은 좋은데 코코넛 냄새가 나네요.
    - id: s-1911-07
      speaker: Clerk
      english: This other one has no smell at all.
      korean: 이쪽 건 향이 전혀 없어요.
      notes:
        - phrase: at all
          meaning: 전혀
          explanation: no나 not이 있는 문장 끝에 붙여 강조해요. '애롤'처럼 이어져요.
    - id: s-1911-08
      speaker: Eunji
      english: Could I get a sample first?
      korean: 샘플 먼저 받아 볼 수 있을까요?
    - id: s-1911-09
      speaker: Clerk
      english: Sure, here's enough for three days.
      korean: 그럼요, 사흘 쓰실 만큼 드릴게요.

- id: d-1912
  level: A2
  topic: Shopping
  title: No store card for me
  voices: { Cashier: female, Victor: male }
  sentences:
    - id: s-1912-00
      speaker: Cashier
      english: Would you like to become a member today?
      korean: 오늘 회원 가입하시겠어요?
    - id: s-1912-01
      speaker: Victor
      english: No, thanks. I'm in a hurry.
      korean: 괜찮아요. 좀 급해서요.
      notes:
        - phrase: in a hurry
          meaning: 급한, 바쁜
          explanation: 일이 많은 것은 busy, 당장 시간이 없는 것은 in a hurry예요.
    - id: s-1912-02
      speaker: Cashier
      english: It only takes two minutes.
      korean: 2분이면 돼요.
    - id: s-1912-03
      speaker: Victor
      english: Maybe next time. I have to catch a bus.
      korean: 다음에 할게요. 버스를 타야 해서요.
      notes:
        - phrase: Maybe next time
          meaning: 다음에 할게요
          explanation: 실제 약속이라기보다 권유를 좋게 거절하는 말이에요.

- id: d-1913
  level: A2
  topic: Shopping
  title: Too much at the warehouse store
  voices: { Nate: male, Joy: female }
  sentences:
    - id: s-1913-00
      speaker: Nate
      english: This place is bigger than an airport.
      korean: 여기 공항보다 크다.
    - id: s-1913-01
      speaker: Joy
      english: Remember, we only came for toilet paper.
      korean: 잊지 마, 우리 휴지만 사러 온 거야.
      notes:
        - phrase: toilet paper
          meaning: 두루마리 휴지
          explanation: 화장실 휴지는 toilet paper예요. tissue는 주로 뽑아 쓰는 화장지를 말해요.
    - id: s-1913-02
      speaker: Nate
      english: I know, but look at this peanut butter.
      korean: 알아, 근데 이 땅콩버터 좀 봐.
    - id: s-1913-03
      speaker: Nate
      english: It's only nine dollars for six pounds.
      korean: 6파운드에 9달러밖에 안 해.
    - id: s-1913-04
      speaker: Joy
      english: We'll never finish that.
      korean: 그거 절대 다 못 먹어.
    - id: s-1913-05
      speaker: Nate
      english: But it's such a good deal.
      korean: 그래도 진짜 싸잖아.
      notes:
        - phrase: a good deal
          meaning: 싸게 잘 사는 것
          explanation: cheap과 달리 품질이 낮다는 느낌 없이 값이 좋다는 뜻이에요.
    - id: s-1913-06
      speaker: Joy
      english: You said that about the olives last year.
      korean: 작년에 올리브 살 때도 그렇게 말했어.
    - id: s-1913-07
      speaker: Joy
      english: They're still in the fridge.
      korean: 그거 아직도 냉장고에 있어.
    - id: s-1913-08
      speaker: Nate
      english: Fine. How about a tent, then?
      korean: 알았어. 그럼 텐트는 어때?
    - id: s-1913-09
      speaker: Joy
      english: You hate camping.
      korean: 너 캠핑 싫어하잖아.
    - id: s-1913-10
      speaker: Nate
      english: Maybe that's because I don't have a tent.
      korean: 텐트가 없어서 그런 걸 수도 있지.
    - id: s-1913-11
      speaker: Joy
      english: We don't have room for it.
      korean: 집에 둘 데도 없어.
      notes:
        - phrase: room for
          meaning: ~을 둘 공간
          explanation: room 앞에 a가 없으면 방이 아니라 빈 공간이라는 뜻이에요.
    - id: s-1913-12
      speaker: Nate
      english: Okay, you win. Let's go and pay.
      korean: 그래, 내가 졌다. 계산하러 가자.
      notes:
        - phrase: you win
          meaning: 내가 졌어
          explanation: 말다툼에서 물러설 때 영어로는 상대가 이겼다고 말해요.
    - id: s-1913-13
      speaker: Joy
      english: Wait, is that my favorite coffee?
      korean: 잠깐, 저거 내가 제일 좋아하는 커피야?
    - id: s-1913-14
      speaker: Joy
      english: It's half price!
      korean: 반값이잖아!
      notes:
        - phrase: half price
          meaning: 반값
          explanation: fifty percent off와 같은 뜻이에요. half의 l은 소리 나지 않아요.
    - id: s-1913-15
      speaker: Nate
      english: I thought we only came for toilet paper.
      korean: 휴지만 사러 온 줄 알았는데.
      notes:
        - phrase: I thought
          meaning: ~인 줄 알았는데
          explanation: 알던 것과 상황이 다를 때 써요. 뒤의 동사도 과거형으로 맞춰요.
    - id: s-1913-16
      speaker: Joy
      english: Go get your peanut butter.
      korean: 가서 땅콩버터 가져와.

- id: d-1914
  level: A2
  topic: Shopping
  title: Looking for rice cakes
  voices: { Bora: female, Clerk: male }
  sentences:
    - id: s-1914-00
      speaker: Bora
      english: Do you carry Korean rice cakes?
      korean: 한국 떡도 취급하세요?
      notes:
        - phrase: carry
          meaning: 취급하다
          explanation: 가게가 주어일 때 carry는 그 상품을 들여놓고 판다는 뜻이에요.
    - id: s-1914-01
      speaker: Clerk
      english: We have rice cakes in the snack aisle.
      korean: 라이스 케이크는 과자 코너에 있어요.
      notes:
        - phrase: aisle
          meaning: 진열대 사이 통로
          explanation: 마트의 '코너'는 corner가 아니라 aisle이나 section이에요. s는 소리 나지 않아요.
    - id: s-1914-02
      speaker: Bora
      english: I saw those, but they're dry and hard.
      korean: 그건 봤는데 마르고 딱딱한 거더라고요.
    - id: s-1914-03
      speaker: Bora
      english: I need the soft ones for cooking.
      korean: 요리에 쓰는 말랑한 게 필요해요.
    - id: s-1914-04
      speaker: Clerk
      english: Are they white and about this long?
      korean: 하얗고 길이가 이만한 거요?
      notes:
        - phrase: this long
          meaning: 이만큼 긴
          explanation: 손으로 크기를 보여 주면서 this 뒤에 형용사를 붙여요.
    - id: s-1914-05
      speaker: Bora
      english: Yes, like a finger!
      korean: 네, 손가락처럼 생긴 거요!
    - id: s-1914-06
      speaker: Clerk
      english: They're with the frozen food, near the back.
      korean: 안쪽 냉동식품 있는 데 있어요.
    - id: s-1914-07
      speaker: Clerk
      english: I always wondered how to cook them.
      korean: 어떻게 해 먹는 건지 늘 궁금했어요.
    - id: s-1914-08
      speaker: Bora
      english: Show me, and I'll explain on the way.
      korean: 안내해 주시면 가는 길에 알려 드릴게요.

- id: d-1915
  level: A2
  topic: Shopping
  title: ID for a bottle of wine
  voices: { Cashier: male, Miran: female }
  sentences:
    - id: s-1915-00
      speaker: Cashier
      english: Can I see your ID for the wine?
      korean: 와인 때문에 신분증 좀 보여 주시겠어요?
      notes:
        - phrase: ID
          meaning: 신분증
          explanation: 미국에서 술을 살 때는 나이가 많아 보여도 자주 확인해요. 로그인 아이디는 보통 username이에요.
    - id: s-1915-01
      speaker: Miran
      english: Really? I'm forty-six!
      korean: 정말요? 저 마흔여섯인데요!
    - id: s-1915-02
      speaker: Cashier
      english: Sorry, we have to ask everyone.
      korean: 죄송해요, 모든 분께 여쭤봐야 해서요.
    - id: s-1915-03
      speaker: Miran
      english: Oh, why did you tell me that?
      korean: 아, 그 말은 왜 하셨어요?

- id: d-1916
  level: A2
  topic: Shopping
  title: The rug that came in an envelope
  voices: { Leo: male, Tess: female }
  sentences:
    - id: s-1916-00
      speaker: Leo
      english: This envelope came for you.
      korean: 너한테 이 봉투 왔어.
    - id: s-1916-01
      speaker: Tess
      english: That's strange. I only ordered a rug.
      korean: 이상하네. 러그밖에 안 시켰는데.
    - id: s-1916-02
      speaker: Leo
      english: Well, open it and see.
      korean: 일단 뜯어 봐.
    - id: s-1916-03
      speaker: Tess
      english: Oh, no. This is the rug.
      korean: 세상에. 이게 그 러그야.
    - id: s-1916-04
      speaker: Leo
      english: It's smaller than my hand!
      korean: 내 손보다 작잖아!
    - id: s-1916-05
      speaker: Tess
      english: It looked normal in the picture.
      korean: 사진에서는 멀쩡해 보였단 말이야.
      notes:
        - phrase: in the picture
          meaning: 사진에서는
          explanation: 사진 속 모습을 말할 때는 on이 아니라 in을 써요.
    - id: s-1916-06
      speaker: Leo
      english: Did you check the size?
      korean: 크기는 확인했어?
    - id: s-1916-07
      speaker: Leo
      english: It says here it's for a dollhouse.
      korean: 여기 인형의 집용이라고 쓰여 있는데.
    - id: s-1916-08
      speaker: Tess
      english: No wonder it was only eight dollars.
      korean: 어쩐지 8달러밖에 안 하더라.
      notes:
        - phrase: No wonder
          meaning: 어쩐지
          explanation: 이유를 알고 나서 이제야 이해가 될 때 문장 앞에 붙여요.
    - id: s-1916-09
      speaker: Leo
      english: Are you going to send it back?
      korean: 반품할 거야?
      notes:
        - phrase: send it back
          meaning: 반송하다
          explanation: 택배로 받은 물건을 돌려보낼 때 return 대신 흔히 써요.
    - id: s-1916-10
      speaker: Tess
      english: No, I'll put my coffee cup on it.
      korean: 아니, 컵 받침으로 쓸래.

- id: d-1917
  level: A2
  topic: Shopping
  title: Round frames or square?
  voices: { Arthur: male, Optician: female, Sam: male-2 }
  sentences:
    - id: s-1917-00
      speaker: Optician
      english: Which frames do you like better?
      korean: 어느 테가 더 마음에 드세요?
      notes:
        - phrase: frames
          meaning: 안경테
          explanation: 안경 하나의 테도 흔히 복수형으로 말해요.
    - id: s-1917-01
      speaker: Arthur
      english: I can't tell without my glasses.
      korean: 안경을 벗으니까 알 수가 없네요.
      notes:
        - phrase: can't tell
          meaning: 분간이 안 되다
          explanation: 여기서 tell은 말한다는 뜻이 아니라 보고 판단한다는 뜻이에요.
    - id: s-1917-02
      speaker: Arthur
      english: Sam, you'll have to choose for me.
      korean: 샘, 네가 대신 골라 줘야겠다.
    - id: s-1917-03
      speaker: Sam
      english: The square ones make you look angry.
      korean: 네모난 건 화난 사람처럼 보여.
      notes:
        - phrase: make you look
          meaning: ~해 보이게 하다
          explanation: 옷이나 안경을 주어로 하고 뒤에 형용사를 붙여요.
    - id: s-1917-04
      speaker: Arthur
      english: And the round ones?
      korean: 동그란 건?
    - id: s-1917-05
      speaker: Sam
      english: You look like a kind teacher.
      korean: 다정한 선생님 같아.
    - id: s-1917-06
      speaker: Optician
      english: I can take a photo of each pair.
      korean: 하나씩 쓰신 걸 사진으로 찍어 드릴게요.
    - id: s-1917-07
      speaker: Optician
      english: Then you can see for yourself.
      korean: 그럼 직접 보실 수 있잖아요.
      notes:
        - phrase: see for yourself
          meaning: 직접 확인하다
          explanation: 남의 말만 듣지 말고 자기 눈으로 보라고 할 때 써요.
    - id: s-1917-08
      speaker: Arthur
      english: No need. I'll take the square ones.
      korean: 괜찮아요. 네모난 걸로 할게요.
    - id: s-1917-09
      speaker: Arthur
      english: My students never listen to me.
      korean: 학생들이 제 말을 통 안 듣거든요.

- id: d-1918
  level: A2
  topic: Shopping
  title: I left a bag at the register
  voices: { Denise: female, Manager: male }
  sentences:
    - id: s-1918-00
      speaker: Denise
      english: Hi, I was here about an hour ago.
      korean: 안녕하세요, 한 시간쯤 전에 왔었는데요.
    - id: s-1918-01
      speaker: Denise
      english: I think I left one of my bags.
      korean: 봉투 하나를 두고 간 것 같아요.
      notes:
        - phrase: left
          meaning: 두고 갔다
          explanation: 물건을 어떤 곳에 놓고 왔을 때는 leave를 써요. 잃어버렸다는 lost와 달라요.
    - id: s-1918-02
      speaker: Manager
      english: What was in it?
      korean: 뭐가 들어 있었나요?
    - id: s-1918-03
      speaker: Denise
      english: Some chicken, two lemons, and yogurt.
      korean: 닭고기, 레몬 두 개, 그리고 요거트요.
    - id: s-1918-04
      speaker: Manager
      english: Yes, we found it at register three.
      korean: 네, 3번 계산대에서 발견했어요.
      notes:
        - phrase: register
          meaning: 계산대
          explanation: cash register를 줄인 말로, 미국 매장에서 계산하는 자리를 가리켜요.
    - id: s-1918-05
      speaker: Manager
      english: We put it in the fridge for you.
      korean: 냉장고에 넣어 뒀습니다.
    - id: s-1918-06
      speaker: Denise
      english: Oh, thank goodness.
      korean: 아, 정말 다행이에요.
      notes:
        - phrase: thank goodness
          meaning: 정말 다행이다
          explanation: 상대에게 하는 감사가 아니라 안도할 때 나오는 말이에요.
    - id: s-1918-07
      speaker: Denise
      english: I only noticed when the pan was hot.
      korean: 팬을 달구고 나서야 알았다니까요.
    - id: s-1918-08
      speaker: Manager
      english: You turned the stove off, right?
      korean: 불은 끄고 오셨죠?
    - id: s-1918-09
      speaker: Denise
      english: Let me call my son.
      korean: 아들한테 전화 좀 해 볼게요.

- id: d-1919
  level: A2
  topic: Shopping
  title: An old coupon
  voices: { Hank: male, Cashier: female }
  sentences:
    - id: s-1919-00
      speaker: Hank
      english: Can I use this coupon here?
      korean: 이 쿠폰 여기서 쓸 수 있어요?
    - id: s-1919-01
      speaker: Cashier
      english: I'm sorry, it expired last Sunday.
      korean: 죄송해요, 지난 일요일에 기한이 끝났어요.
      notes:
        - phrase: expired
          meaning: 기한이 지났다
          explanation: 쿠폰, 카드, 여권처럼 유효 기간이 있는 것에 두루 써요.
    - id: s-1919-02
      speaker: Hank
      english: But I carried it around for a month!
      korean: 한 달이나 들고 다녔는데요!
    - id: s-1919-03
      speaker: Cashier
      english: Here's a new one. It's good until June.
      korean: 새 걸로 드릴게요. 6월까지 쓰실 수 있어요.
      notes:
        - phrase: good until
          meaning: ~까지 유효한
          explanation: 표나 쿠폰에 good을 쓰면 아직 사용할 수 있다는 뜻이에요.

- id: d-1920
  level: A2
  topic: Shopping
  title: Avocados for tonight
  voices: { Grocer: male, Naomi: female }
  sentences:
    - id: s-1920-00
      speaker: Grocer
      english: Please don't squeeze the avocados so hard.
      korean: 아보카도를 그렇게 세게 누르시면 안 돼요.
    - id: s-1920-01
      speaker: Naomi
      english: Sorry, I don't know how to choose them.
      korean: 죄송해요, 고르는 법을 몰라서요.
      notes:
        - phrase: how to choose
          meaning: 고르는 법
          explanation: how to 뒤에 동사를 붙이면 '~하는 방법'이 돼요.
    - id: s-1920-02
      speaker: Grocer
      english: When are you going to eat them?
      korean: 언제 드실 건데요?
    - id: s-1920-03
      speaker: Naomi
      english: Two tonight and two on Friday.
      korean: 두 개는 오늘 저녁, 두 개는 금요일에요.
    - id: s-1920-04
      speaker: Grocer
      english: These dark ones are ripe now.
      korean: 이 색이 진한 것들은 지금 잘 익었어요.
      notes:
        - phrase: ripe
          meaning: 익은
          explanation: 과일이 익은 것은 ripe, 고기가 익은 것은 done이나 cooked예요.
    - id: s-1920-05
      speaker: Grocer
      english: The green ones need a few more days.
      korean: 초록색은 며칠 더 있어야 하고요.
    - id: s-1920-06
      speaker: Naomi
      english: Should I keep them in the fridge?
      korean: 냉장고에 보관해야 돼요?
    - id: s-1920-07
      speaker: Grocer
      english: No, leave them out on the table.
      korean: 아니요, 식탁 위에 그냥 꺼내 두세요.
      notes:
        - phrase: leave them out
          meaning: 밖에 꺼내 두다
          explanation: 음식을 냉장고에 넣지 않고 실온에 둔다는 뜻이에요.
    - id: s-1920-08
      speaker: Naomi
      english: Okay. I'll buy the one I squeezed, too.
      korean: 네. 제가 누른 것도 살게요.

- id: d-1921
  level: A2
  topic: Shopping
  title: Free parking with a receipt
  voices: { Imani: female, Cashier: male }
  sentences:
    - id: s-1921-00
      speaker: Imani
      english: Is parking free for customers?
      korean: 고객은 주차 무료인가요?
    - id: s-1921-01
      speaker: Cashier
      english: Yes, for up to two hours.
      korean: 네, 두 시간까지요.
      notes:
        - phrase: up to
          meaning: 최대 ~까지
          explanation: 시간이나 할인율의 한도를 말할 때 숫자 앞에 붙여요.
    - id: s-1921-02
      speaker: Cashier
      english: Just show this receipt on your way out.
      korean: 나가실 때 이 영수증만 보여 주세요.

- id: d-1922
  level: A2
  topic: Shopping
  title: Buying a used bike
  voices: { Taeho: male, Carla: female }
  sentences:
    - id: s-1922-00
      speaker: Taeho
      english: Hi, I'm here about the bike.
      korean: 안녕하세요, 자전거 보러 왔는데요.
      notes:
        - phrase: I'm here about
          meaning: ~ 때문에 왔어요
          explanation: 판매 글이나 광고를 보고 찾아갔을 때 용건을 밝히는 말이에요.
    - id: s-1922-01
      speaker: Carla
      english: Oh, you sent me a message yesterday.
      korean: 아, 어제 메시지 주신 분이군요.
    - id: s-1922-02
      speaker: Carla
      english: Here it is. I just washed it.
      korean: 이거예요. 방금 닦아 놨어요.
    - id: s-1922-03
      speaker: Taeho
      english: It looks better than in the photos.
      korean: 사진보다 더 좋아 보이네요.
    - id: s-1922-04
      speaker: Taeho
      english: When did you buy it?
      korean: 언제 사셨어요?
    - id: s-1922-05
      speaker: Carla
      english: Two years ago, but I hardly rode it.
      korean: 2년 전인데 거의 안 탔어요.
      notes:
        - phrase: hardly
          meaning: 거의 ~ 않다
          explanation: hard와 뜻이 전혀 달라요. 이미 부정의 뜻이라 not과 함께 쓰지 않아요.
    - id: s-1922-06
      speaker: Taeho
      english: Why are you selling it?
      korean: 왜 파시는 거예요?
    - id: s-1922-07
      speaker: Carla
      english: Did you see the hill on your way here?
      korean: 오시는 길에 언덕 보셨어요?
    - id: s-1922-08
      speaker: Taeho
      english: Yes, I'm still tired from it.
      korean: 네, 그것 때문에 아직도 힘들어요.
    - id: s-1922-09
      speaker: Taeho
      english: Can I take it for a ride?
      korean: 한번 타 봐도 될까요?
      notes:
        - phrase: take it for a ride
          meaning: 시험 삼아 타 보다
          explanation: 자전거나 차를 사기 전에 한 바퀴 돌아 볼 때 써요.
    - id: s-1922-10
      speaker: Carla
      english: Sure, just to the corner and back.
      korean: 그럼요, 모퉁이까지만 갔다 오세요.
    - id: s-1922-11
      speaker: Taeho
      english: It rides well, but the bell doesn't ring.
      korean: 잘 나가는데 벨이 안 울리네요.
    - id: s-1922-12
      speaker: Carla
      english: Really? Then I'll take five dollars off.
      korean: 그래요? 그럼 5달러 빼 드릴게요.
      notes:
        - phrase: take five dollars off
          meaning: 5달러를 깎아 주다
          explanation: take와 off 사이에 깎아 주는 금액을 넣어요.
    - id: s-1922-13
      speaker: Taeho
      english: Does it come with the lock?
      korean: 자물쇠도 같이 주시는 거예요?
      notes:
        - phrase: come with
          meaning: ~이 딸려 오다
          explanation: 부속품이 가격에 포함되는지 물을 때 써요.
    - id: s-1922-14
      speaker: Carla
      english: Yes, and you can have the helmet, too.
      korean: 네, 헬멧도 가져가세요.
    - id: s-1922-15
      speaker: Taeho
      english: Great, here's seventy-five dollars.
      korean: 좋아요, 여기 75달러요.
    - id: s-1922-16
      speaker: Carla
      english: Enjoy it, and go slowly down the hill.
      korean: 잘 타세요, 내리막길에서는 천천히 가시고요.

- id: d-1923
  level: A2
  topic: Shopping
  title: The last pumpkin
  voices: { Fiona: female, Malik: male, Clerk: male-2 }
  sentences:
    - id: s-1923-00
      speaker: Fiona
      english: Oh, sorry. Were you going to take that?
      korean: 아, 죄송해요. 그거 가져가시려던 거였어요?
      notes:
        - phrase: Were you going to
          meaning: ~하려던 참이었어요?
          explanation: 상대가 하려던 일을 내가 가로막은 것 같을 때 물어요.
    - id: s-1923-01
      speaker: Malik
      english: Yes, but you saw it first.
      korean: 네, 그런데 먼저 보셨잖아요.
    - id: s-1923-02
      speaker: Fiona
      english: I only need it for soup.
      korean: 저는 그냥 수프 끓이려던 거예요.
    - id: s-1923-03
      speaker: Malik
      english: I promised my daughter a Halloween pumpkin.
      korean: 저는 딸한테 핼러윈 호박을 사 준다고 약속했어요.
    - id: s-1923-04
      speaker: Fiona
      english: Then you should have it.
      korean: 그럼 가져가셔야죠.
    - id: s-1923-05
      speaker: Malik
      english: Are you sure? I feel bad.
      korean: 정말 괜찮으세요? 미안해서요.
      notes:
        - phrase: I feel bad
          meaning: 미안한 마음이 들다
          explanation: 기분이 나쁘다는 뜻이 아니라 미안하거나 안쓰럽다는 뜻으로 많이 써요.
    - id: s-1923-06
      speaker: Clerk
      english: Excuse me, coming through!
      korean: 실례합니다, 지나갈게요!
      notes:
        - phrase: coming through
          meaning: 지나갑니다
          explanation: 짐을 들고 사람들 사이를 지날 때 길을 비켜 달라는 말이에요.
    - id: s-1923-07
      speaker: Clerk
      english: I've got fifty more pumpkins here.
      korean: 여기 호박 쉰 개 더 들어왔어요.
    - id: s-1923-08
      speaker: Fiona
      english: Well, that solves our problem.
      korean: 어머, 고민이 해결됐네요.

- id: d-1924
  level: A2
  topic: Shopping
  title: My size is two forty
  voices: { Clerk: male, Suji: female }
  sentences:
    - id: s-1924-00
      speaker: Clerk
      english: What size can I get for you?
      korean: 어떤 사이즈로 갖다 드릴까요?
    - id: s-1924-01
      speaker: Suji
      english: Two forty, please.
      korean: 240으로 주세요.
    - id: s-1924-02
      speaker: Clerk
      english: I'm sorry, did you say two forty?
      korean: 죄송한데, 240이라고 하셨어요?
      notes:
        - phrase: did you say
          meaning: ~라고 하셨어요?
          explanation: 제대로 들었는지 확인할 때 들은 말을 뒤에 그대로 붙여요.
    - id: s-1924-03
      speaker: Suji
      english: Oh, that's my size in Korea.
      korean: 아, 그건 한국 사이즈예요.
    - id: s-1924-04
      speaker: Suji
      english: I don't know my American size.
      korean: 미국 사이즈는 몰라요.
    - id: s-1924-05
      speaker: Clerk
      english: No problem. Let's measure your foot.
      korean: 괜찮아요. 발을 재 보죠.
    - id: s-1924-06
      speaker: Clerk
      english: You're between a seven and a seven and a half.
      korean: 7과 7.5 사이시네요.
      notes:
        - phrase: seven and a half
          meaning: "7.5"
          explanation: 신발의 반 치수는 point five보다 and a half로 말해요.
    - id: s-1924-07
      speaker: Suji
      english: Which one should I try?
      korean: 어느 걸 신어 볼까요?
    - id: s-1924-08
      speaker: Clerk
      english: These boots run small, so try the bigger one.
      korean: 이 부츠는 작게 나와서 큰 쪽으로 신어 보세요.
      notes:
        - phrase: run small
          meaning: 작게 나오다
          explanation: 표시된 사이즈보다 실제로 작다는 뜻이에요. 반대는 run big이에요.
    - id: s-1924-09
      speaker: Suji
      english: Good, I'll wear thick socks with them.
      korean: 잘됐네요, 두꺼운 양말을 신을 거거든요.

- id: d-1925
  level: A2
  topic: Shopping
  title: Ten items or less
  voices: { Rick: male, Cashier: female }
  sentences:
    - id: s-1925-00
      speaker: Cashier
      english: Sir, this line is for ten items or less.
      korean: 손님, 이 줄은 열 개 이하만 계산하는 곳이에요.
      notes:
        - phrase: ten items or less
          meaning: 열 개 이하
          explanation: 소량 계산대 안내판에서 흔히 보는 문구예요. 이런 줄을 express lane이라고 해요.
    - id: s-1925-01
      speaker: Rick
      english: Do six bananas count as one?
      korean: 바나나 여섯 개는 하나로 치나요?
      notes:
        - phrase: count as
          meaning: ~으로 치다
          explanation: 어떤 것으로 인정되는지 따질 때 써요.
    - id: s-1925-02
      speaker: Cashier
      english: Yes, but twelve cans of soup don't.
      korean: 네, 그런데 수프 열두 캔은 안 돼요.
    - id: s-1925-03
      speaker: Rick
      english: Okay, I'll move to the next line.
      korean: 알겠어요, 옆줄로 갈게요.

- id: d-1926
  level: A2
  topic: Shopping
  title: Picking up an online order
  voices: { Paolo: male, Staff: female }
  sentences:
    - id: s-1926-00
      speaker: Paolo
      english: I'm here to pick up an order.
      korean: 주문한 물건 찾으러 왔어요.
      notes:
        - phrase: pick up
          meaning: 찾아가다
          explanation: 주문하거나 맡겨 둔 것을 찾을 때는 find가 아니라 pick up이에요.
    - id: s-1926-01
      speaker: Staff
      english: What name is it under?
      korean: 어느 분 성함으로 돼 있나요?
      notes:
        - phrase: under
          meaning: ~의 이름으로
          explanation: 주문이나 예약이 누구 이름으로 돼 있는지 말할 때 써요.
    - id: s-1926-02
      speaker: Paolo
      english: Paolo Rossi. It's a desk lamp.
      korean: 파올로 로시요. 책상 스탠드예요.
    - id: s-1926-03
      speaker: Staff
      english: I don't see it in our system.
      korean: 전산에 안 보이는데요.
    - id: s-1926-04
      speaker: Staff
      english: Could you show me the email?
      korean: 이메일 좀 보여 주시겠어요?
    - id: s-1926-05
      speaker: Paolo
      english: Here. It says it's ready.
      korean: 여기요. 준비됐다고 나와 있어요.
    - id: s-1926-06
      speaker: Staff
      english: Ah, you chose our Lake Street store.
      korean: 아, 레이크 스트리트 매장을 선택하셨네요.
    - id: s-1926-07
      speaker: Paolo
      english: Oh, no. That's across town.
      korean: 이런. 시내 반대편이잖아요.
    - id: s-1926-08
      speaker: Staff
      english: I can cancel it and sell you one here.
      korean: 그건 취소하고 여기서 사시게 해 드릴 수 있어요.
    - id: s-1926-09
      speaker: Paolo
      english: That would save me an hour.
      korean: 그러면 한 시간은 아끼겠네요.
      notes:
        - phrase: save me an hour
          meaning: 한 시간을 아껴 주다
          explanation: save 뒤에 사람과 시간을 차례로 넣어요.

- id: d-1927
  level: A2
  topic: Shopping
  title: Too many perfumes
  voices: { Clerk: female, Gabe: male }
  sentences:
    - id: s-1927-00
      speaker: Clerk
      english: How do you like this one?
      korean: 이 향은 어떠세요?
      notes:
        - phrase: How do you like
          meaning: ~은 어떠세요?
          explanation: 방법이 아니라 써 본 소감을 묻는 말이에요.
    - id: s-1927-01
      speaker: Gabe
      english: To be honest, they all smell the same now.
      korean: 솔직히 이제 다 똑같은 냄새 같아요.
    - id: s-1927-02
      speaker: Clerk
      english: That happens after five or six.
      korean: 대여섯 개 맡고 나면 원래 그래요.
    - id: s-1927-03
      speaker: Clerk
      english: Get some fresh air and come back.
      korean: 바람 좀 쐬고 다시 오세요.
      notes:
        - phrase: Get some fresh air
          meaning: 바람을 쐬다
          explanation: 바람을 쐰다고 할 때는 wind가 아니라 fresh air를 써요.

- id: d-1928
  level: A2
  topic: Shopping
  title: The right pan for my stove
  voices: { Lena: female, Clerk: male }
  sentences:
    - id: s-1928-00
      speaker: Lena
      english: Everything sticks to my old frying pan.
      korean: 쓰던 프라이팬에 뭐든 다 눌어붙어요.
      notes:
        - phrase: frying pan
          meaning: 프라이팬
          explanation: 일상에서는 fry에 ing를 붙여 frying pan이라고 해요.
    - id: s-1928-01
      speaker: Clerk
      english: Then it's time for a new one.
      korean: 그럼 새로 사실 때가 됐네요.
      notes:
        - phrase: it's time for
          meaning: ~할 때가 됐다
          explanation: for 뒤에는 명사를, 동사를 쓰려면 to를 붙여요.
    - id: s-1928-02
      speaker: Clerk
      english: Is your stove gas or electric?
      korean: 가스레인지 쓰세요, 전기레인지 쓰세요?
    - id: s-1928-03
      speaker: Lena
      english: Gas. I mostly cook eggs and fish.
      korean: 가스요. 주로 달걀하고 생선을 해 먹어요.
    - id: s-1928-04
      speaker: Clerk
      english: This cast-iron pan will last fifty years.
      korean: 이 무쇠 팬은 50년은 가요.
      notes:
        - phrase: last
          meaning: 오래가다
          explanation: 동사 last 뒤에 기간을 넣으면 그만큼 쓸 수 있다는 뜻이에요.
    - id: s-1928-05
      speaker: Lena
      english: It's so heavy! My arm won't last a week.
      korean: 너무 무거워요! 제 팔이 일주일도 못 버티겠어요.
    - id: s-1928-06
      speaker: Clerk
      english: This one is lighter, and nothing sticks to it.
      korean: 이건 더 가볍고 아무것도 안 눌어붙어요.
    - id: s-1928-07
      speaker: Lena
      english: Can it go in the dishwasher?
      korean: 식기세척기에 넣어도 돼요?
    - id: s-1928-08
      speaker: Clerk
      english: It's better to wash it by hand.
      korean: 손으로 씻으시는 게 좋아요.
    - id: s-1928-09
      speaker: Lena
      english: I don't mind that. I'll take the lighter one.
      korean: 그건 괜찮아요. 가벼운 걸로 할게요.

- id: d-1929
  level: A2
  topic: Shopping
  title: The tag is still on
  voices: { Zoe: female, Ian: male }
  sentences:
    - id: s-1929-00
      speaker: Zoe
      english: Is that a new coat?
      korean: 그 코트 새로 샀어?
    - id: s-1929-01
      speaker: Ian
      english: Yes, I got it yesterday. How did you know?
      korean: 응, 어제 샀어. 어떻게 알았어?
      notes:
        - phrase: got it
          meaning: 그것을 샀다
          explanation: 일상 대화에서는 bought 대신 got을 아주 많이 써요.
    - id: s-1929-02
      speaker: Zoe
      english: The price tag is still on the back.
      korean: 등에 가격표가 아직 붙어 있어.
    - id: s-1929-03
      speaker: Ian
      english: What? I wore it on the subway!
      korean: 뭐? 이거 입고 지하철 탔는데!
    - id: s-1929-04
      speaker: Zoe
      english: Well, now everyone knows you got a bargain.
      korean: 뭐, 싸게 잘 산 건 이제 다들 알겠네.

- id: d-1930
  level: A2
  topic: Shopping
  title: At the fish counter
  voices: { Seller: female, Dominic: male }
  sentences:
    - id: s-1930-00
      speaker: Seller
      english: Who's next, please?
      korean: 다음 손님 어느 분이세요?
    - id: s-1930-01
      speaker: Dominic
      english: That's me. What's fresh today?
      korean: 저요. 오늘 뭐가 싱싱해요?
    - id: s-1930-02
      speaker: Seller
      english: The salmon came in this morning.
      korean: 연어가 오늘 아침에 들어왔어요.
      notes:
        - phrase: came in
          meaning: 입고됐다
          explanation: 상품이 가게에 들어온다는 뜻으로, 우리말과 쓰임이 같아요.
    - id: s-1930-03
      speaker: Dominic
      english: How much do I need for four people?
      korean: 네 명이 먹으려면 얼마나 사야 돼요?
    - id: s-1930-04
      speaker: Seller
      english: About two pounds should be enough.
      korean: 2파운드 정도면 충분할 거예요.
      notes:
        - phrase: two pounds
          meaning: 2파운드
          explanation: 미국에서는 고기와 생선을 파운드로 팔아요. 1파운드는 약 450그램이에요.
    - id: s-1930-05
      speaker: Seller
      english: This piece is a little over. Is that okay?
      korean: 이 토막은 조금 넘는데 괜찮으세요?
    - id: s-1930-06
      speaker: Dominic
      english: That's fine. Could you take the skin off?
      korean: 괜찮아요. 껍질 좀 벗겨 주시겠어요?
    - id: s-1930-07
      speaker: Seller
      english: I can, but that's the best part.
      korean: 해 드릴 순 있는데 거기가 제일 맛있어요.
      notes:
        - phrase: the best part
          meaning: 제일 좋은 부분
          explanation: 음식의 가장 맛있는 부위나 영화의 명장면에 모두 써요.
    - id: s-1930-08
      speaker: Dominic
      english: I agree, but my kids won't touch it.
      korean: 맞아요, 그런데 애들이 손도 안 대요.
    - id: s-1930-09
      speaker: Seller
      english: Then I'll leave it on your piece.
      korean: 그럼 손님 드실 것만 남겨 둘게요.
