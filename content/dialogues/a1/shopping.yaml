- id: d-1800
  level: A1
  topic: Shopping
  title: Where are the eggs?
  voices: { Nora: female, Clerk: male }
  sentences:
    - id: s-1800-00
      speaker: Nora
      english: Excuse me, I can't find the eggs.
      korean: 저기요, 달걀을 못 찾겠어요.
      notes:
        - phrase: can't find
          meaning: 못 찾겠다
          explanation: 찾아봤는데 안 보일 때 써요. 이 말만 해도 직원이 위치를 알려 줘요.
    - id: s-1800-01
      speaker: Clerk
      english: They're next to the milk.
      korean: 우유 옆에 있어요.
    - id: s-1800-02
      speaker: Nora
      english: Okay, and where's the milk?
      korean: 네, 그런데 우유는 어디 있어요?
    - id: s-1800-03
      speaker: Clerk
      english: Come with me. It's this way.
      korean: 따라오세요. 이쪽이에요.
      notes:
        - phrase: this way
          meaning: 이쪽
          explanation: 여기서 way는 방향이에요. 저쪽은 that way라고 해요.

- id: d-1801
  level: A1
  topic: Shopping
  title: An umbrella, right now
  voices: { Owen: male, Cashier: female }
  sentences:
    - id: s-1801-00
      speaker: Owen
      english: Do you sell umbrellas?
      korean: 우산 파세요?
      notes:
        - phrase: Do you sell
          meaning: ~ 파세요?
          explanation: 그 가게에서 취급하는 물건인지 물을 때 써요. 셀 수 있는 물건은 복수형으로 말해요.
    - id: s-1801-01
      speaker: Cashier
      english: Yes, but we only have one.
      korean: 네, 그런데 하나밖에 없어요.
    - id: s-1801-02
      speaker: Cashier
      english: It's for children.
      korean: 어린이용이에요.
    - id: s-1801-03
      speaker: Owen
      english: Can I see it?
      korean: 좀 볼 수 있을까요?
    - id: s-1801-04
      speaker: Cashier
      english: Here. It has rabbit ears.
      korean: 여기요. 토끼 귀가 달려 있어요.
    - id: s-1801-05
      speaker: Owen
      english: Oh, it's very pink.
      korean: 아, 완전히 분홍색이네요.
    - id: s-1801-06
      speaker: Cashier
      english: It's raining hard, you know.
      korean: 밖에 비가 많이 오잖아요.
      notes:
        - phrase: raining hard
          meaning: 비가 세게 오는
          explanation: 비가 세차게 올 때는 strong이 아니라 hard를 써요.
    - id: s-1801-07
      speaker: Owen
      english: You're right. How much is it?
      korean: 그러네요. 얼마예요?
    - id: s-1801-08
      speaker: Cashier
      english: Six dollars.
      korean: 6달러예요.
    - id: s-1801-09
      speaker: Owen
      english: Okay, I'll take it.
      korean: 네, 그걸로 할게요.
      notes:
        - phrase: I'll take it
          meaning: 그걸로 살게요
          explanation: 사기로 마음먹은 순간에 하는 말이에요. 가게에서는 buy보다 take를 많이 써요.

- id: d-1802
  level: A1
  topic: Shopping
  title: A coffee in the clothing store
  voices: { Clerk: female, Dev: male }
  sentences:
    - id: s-1802-00
      speaker: Clerk
      english: Sorry, no drinks in the store.
      korean: 죄송하지만 음료는 매장에 들고 오실 수 없어요.
      notes:
        - phrase: no drinks
          meaning: 음료 반입 금지
          explanation: no 뒤에 명사만 붙이면 금지하는 말이 돼요. 가게 문의 안내문에도 자주 보여요.
    - id: s-1802-01
      speaker: Dev
      english: Oh, can I leave it with you?
      korean: 아, 그럼 좀 맡겨도 될까요?

- id: d-1803
  level: A1
  topic: Shopping
  title: Peaches from the farm
  voices: { Sora: female, Farmer: male }
  sentences:
    - id: s-1803-00
      speaker: Sora
      english: These peaches smell so good.
      korean: 이 복숭아 향이 정말 좋네요.
      notes:
        - phrase: smell so good
          meaning: 향이 정말 좋다
          explanation: smell 뒤에는 well이 아니라 형용사 good을 써요.
    - id: s-1803-01
      speaker: Farmer
      english: They're from my farm.
      korean: 저희 농장에서 딴 거예요.
    - id: s-1803-02
      speaker: Sora
      english: Are they sweet?
      korean: 달아요?
    - id: s-1803-03
      speaker: Farmer
      english: Very sweet. The birds love them, too.
      korean: 아주 달아요. 새들도 좋아한다니까요.
    - id: s-1803-04
      speaker: Sora
      english: How much are they?
      korean: 얼마예요?
    - id: s-1803-05
      speaker: Farmer
      english: They're a dollar each.
      korean: 하나에 1달러예요.
      notes:
        - phrase: a dollar each
          meaning: 개당 1달러
          explanation: 가격 뒤에 each를 붙이면 한 개 값이라는 뜻이에요.
    - id: s-1803-06
      speaker: Sora
      english: Five, please.
      korean: 다섯 개 주세요.
    - id: s-1803-07
      speaker: Farmer
      english: Take six. One is free.
      korean: 여섯 개 드릴게요. 하나는 덤이에요.
      notes:
        - phrase: free
          meaning: 공짜인
          explanation: 덤으로 주는 것을 service라고 하지 않아요. free라고 해요.
    - id: s-1803-08
      speaker: Sora
      english: Oh, that's so nice of you!
      korean: 어머, 인심도 좋으시네요!

- id: d-1804
  level: A1
  topic: Shopping
  title: A list for the week
  voices: { Grace: female, Tom: male }
  sentences:
    - id: s-1804-00
      speaker: Grace
      english: I'm going to the store.
      korean: 나 마트 갈 거야.
    - id: s-1804-01
      speaker: Grace
      english: What do we need?
      korean: 뭐 사야 되지?
    - id: s-1804-02
      speaker: Tom
      english: Let me look in the kitchen.
      korean: 내가 부엌 좀 볼게.
      notes:
        - phrase: Let me look
          meaning: 내가 볼게
          explanation: Let me 뒤에 동사를 붙이면 내가 하겠다는 말이 돼요. 빨리 말하면 '렘미'처럼 들려요.
    - id: s-1804-03
      speaker: Tom
      english: We're out of rice.
      korean: 쌀이 떨어졌네.
      notes:
        - phrase: out of
          meaning: ~이 다 떨어진
          explanation: 있던 것을 다 써서 없을 때 be out of라고 해요.
    - id: s-1804-04
      speaker: Grace
      english: Okay, rice. What else?
      korean: 응, 쌀. 또?
      notes:
        - phrase: What else
          meaning: 또 뭐
          explanation: 목록을 이어 갈 때 쓰는 짧은 질문이에요. '와렐스'처럼 이어서 말해요.
    - id: s-1804-05
      speaker: Tom
      english: Bread, butter, and some tomatoes.
      korean: 빵, 버터, 그리고 토마토 조금.
    - id: s-1804-06
      speaker: Grace
      english: Do we have any coffee?
      korean: 커피는 있어?
    - id: s-1804-07
      speaker: Tom
      english: Only a little.
      korean: 조금밖에 없어.
      notes:
        - phrase: a little
          meaning: 조금
          explanation: 커피나 물처럼 셀 수 없는 것에 써요. 셀 수 있으면 a few예요.
    - id: s-1804-08
      speaker: Grace
      english: Then we need coffee, too.
      korean: 그럼 커피도 사야겠다.
    - id: s-1804-09
      speaker: Tom
      english: And ice cream, please.
      korean: 아이스크림도 부탁해.
    - id: s-1804-10
      speaker: Grace
      english: But we have ice cream.
      korean: 아이스크림은 있잖아.
    - id: s-1804-11
      speaker: Tom
      english: Well, we have the box.
      korean: 음, 통은 있지.
    - id: s-1804-12
      speaker: Grace
      english: Tom! That's my ice cream!
      korean: 톰! 그거 내 아이스크림이잖아!
    - id: s-1804-13
      speaker: Tom
      english: I know. I'm sorry.
      korean: 알아. 미안해.
    - id: s-1804-14
      speaker: Grace
      english: Put on your shoes.
      korean: 신발 신어.
      notes:
        - phrase: Put on
          meaning: 신다, 입다
          explanation: 신발, 옷, 모자 모두 몸에 걸치는 동작은 put on이에요.
    - id: s-1804-15
      speaker: Tom
      english: Me? Why?
      korean: 나? 왜?
    - id: s-1804-16
      speaker: Grace
      english: You're carrying the rice.
      korean: 쌀은 네가 들어야지.
    - id: s-1804-17
      speaker: Tom
      english: Okay, I'm coming.
      korean: 알았어, 갈게.
      notes:
        - phrase: I'm coming
          meaning: 지금 갈게
          explanation: 상대 쪽으로 가거나 함께 갈 때는 go가 아니라 come을 써요.

- id: d-1805
  level: A1
  topic: Shopping
  title: I have my own bag
  voices: { Cashier: male, Lucy: female }
  sentences:
    - id: s-1805-00
      speaker: Cashier
      english: Do you need a bag?
      korean: 봉투 필요하세요?
    - id: s-1805-01
      speaker: Lucy
      english: No, I have my own.
      korean: 아니요, 제 거 가져왔어요.
      notes:
        - phrase: my own
          meaning: 내 것
          explanation: 앞에 나온 bag을 되풀이하지 않고 my own에서 끝내도 돼요.
    - id: s-1805-02
      speaker: Lucy
      english: Please put the bread on top.
      korean: 빵은 맨 위에 넣어 주세요.

- id: d-1806
  level: A1
  topic: Shopping
  title: These shoes are too small
  voices: { Clerk: female, Marco: male }
  sentences:
    - id: s-1806-00
      speaker: Clerk
      english: How are the shoes?
      korean: 신발 어떠세요?
    - id: s-1806-01
      speaker: Marco
      english: They're too small.
      korean: 너무 작아요.
      notes:
        - phrase: too small
          meaning: 너무 작은
          explanation: too는 지나쳐서 곤란하다는 뜻이에요. 그냥 아주 작다는 very small과 달라요.
    - id: s-1806-02
      speaker: Marco
      english: My feet hurt.
      korean: 발이 아파요.
    - id: s-1806-03
      speaker: Clerk
      english: Those are a size nine.
      korean: 그게 9 사이즈예요.
    - id: s-1806-04
      speaker: Marco
      english: Can I try a ten?
      korean: 10 사이즈 신어 봐도 될까요?
      notes:
        - phrase: a ten
          meaning: 10 사이즈 하나
          explanation: 숫자 앞에 a를 붙이면 그 사이즈의 물건을 뜻해요. 미국 남성화 10은 약 280밀리미터예요.
    - id: s-1806-05
      speaker: Clerk
      english: Sure. Here you go.
      korean: 그럼요. 여기 있어요.
    - id: s-1806-06
      speaker: Clerk
      english: Walk around a little.
      korean: 좀 걸어 보세요.
    - id: s-1806-07
      speaker: Marco
      english: Oh, that's much better.
      korean: 아, 훨씬 낫네요.
      notes:
        - phrase: much better
          meaning: 훨씬 나은
          explanation: better를 강조할 때는 very가 아니라 much를 써요.
    - id: s-1806-08
      speaker: Marco
      english: Can I wear them home?
      korean: 이대로 신고 가도 돼요?
    - id: s-1806-09
      speaker: Clerk
      english: Of course. Here's a bag for your old ones.
      korean: 물론이죠. 신고 오신 신발 담을 봉투 여기 있어요.

- id: d-1807
  level: A1
  topic: Shopping
  title: A very big hat
  voices: { Bella: female, Jun: male, Clerk: male-2 }
  sentences:
    - id: s-1807-00
      speaker: Bella
      english: Look at this hat!
      korean: 이 모자 좀 봐!
    - id: s-1807-01
      speaker: Bella
      english: How do I look?
      korean: 나 어때?
      notes:
        - phrase: How do I look
          meaning: 나 어때 보여?
          explanation: 옷이나 모자를 걸쳐 보고 의견을 물을 때 써요.
    - id: s-1807-02
      speaker: Jun
      english: I don't know. I can't see your face.
      korean: 모르겠어. 얼굴이 안 보여.
    - id: s-1807-03
      speaker: Bella
      english: It's for the beach.
      korean: 바닷가에서 쓸 거야.
    - id: s-1807-04
      speaker: Jun
      english: It's as big as a table.
      korean: 식탁만 한데.
      notes:
        - phrase: as big as
          meaning: ~만큼 큰
          explanation: 두 as 사이에 형용사를 넣어 정도가 같다고 말해요.
    - id: s-1807-05
      speaker: Clerk
      english: We have a small one, too.
      korean: 작은 것도 있어요.
    - id: s-1807-06
      speaker: Bella
      english: No, thanks. I love this one.
      korean: 괜찮아요. 저는 이게 마음에 들어요.
    - id: s-1807-07
      speaker: Clerk
      english: Do you want a box for it?
      korean: 상자에 담아 드릴까요?
    - id: s-1807-08
      speaker: Jun
      english: Please, no. We have a small car.
      korean: 제발 그건 안 돼요. 저희 차가 작거든요.

- id: d-1808
  level: A1
  topic: Shopping
  title: The end of the line
  voices: { Hugo: male, Shopper: female }
  sentences:
    - id: s-1808-00
      speaker: Hugo
      english: Excuse me, are you in line?
      korean: 실례지만 줄 서신 거예요?
      notes:
        - phrase: in line
          meaning: 줄을 서 있는
          explanation: 계산대 앞에서 줄인지 헷갈릴 때 물어보세요. line 앞에 the를 붙이지 않아요.
    - id: s-1808-01
      speaker: Shopper
      english: Yes, but the end is over there.
      korean: 네, 그런데 줄 끝은 저쪽이에요.
    - id: s-1808-02
      speaker: Hugo
      english: By the door? Oh, no.
      korean: 문 옆이요? 아이고.

- id: d-1809
  level: A1
  topic: Shopping
  title: Yellow flowers for Mom
  voices: { Eli: male, Florist: female }
  sentences:
    - id: s-1809-00
      speaker: Eli
      english: I need flowers for my mom.
      korean: 어머니께 드릴 꽃을 사려고요.
    - id: s-1809-01
      speaker: Florist
      english: Is it her birthday?
      korean: 어머니 생신이세요?
    - id: s-1809-02
      speaker: Eli
      english: No, she's just a little sad.
      korean: 아니요, 그냥 좀 울적해하셔서요.
    - id: s-1809-03
      speaker: Florist
      english: What color does she like?
      korean: 무슨 색을 좋아하세요?
    - id: s-1809-04
      speaker: Eli
      english: She loves yellow.
      korean: 노란색을 아주 좋아하세요.
    - id: s-1809-05
      speaker: Florist
      english: How about these roses?
      korean: 이 장미는 어떠세요?
      notes:
        - phrase: How about
          meaning: ~은 어때요?
          explanation: 뒤에 명사만 붙이면 가볍게 권하는 말이 돼요.
    - id: s-1809-06
      speaker: Eli
      english: They're beautiful. Ten, please.
      korean: 예쁘네요. 열 송이 주세요.
    - id: s-1809-07
      speaker: Florist
      english: Change the water every day.
      korean: 물은 매일 갈아 주세요.
      notes:
        - phrase: Change the water
          meaning: 물을 갈다
          explanation: 물이나 건전지를 새것으로 가는 것도 change예요.
    - id: s-1809-08
      speaker: Eli
      english: Okay, I can do that.
      korean: 네, 그건 할 수 있죠.

- id: d-1810
  level: A1
  topic: Shopping
  title: No candy today
  voices: { Lily: female, Dad: male }
  sentences:
    - id: s-1810-00
      speaker: Lily
      english: Dad, can I have this candy?
      korean: 아빠, 이 사탕 사도 돼요?
      notes:
        - phrase: can I have
          meaning: ~ 가져도 돼요?
          explanation: 원하는 것을 달라고 할 때 써요. give me보다 부드러워요.
    - id: s-1810-01
      speaker: Dad
      english: Not today, Lily.
      korean: 오늘은 안 돼, 릴리.
    - id: s-1810-02
      speaker: Lily
      english: Please? It's really small.
      korean: 제발요. 진짜 작은 건데.
    - id: s-1810-03
      speaker: Dad
      english: No. Put it back, please.
      korean: 안 돼. 도로 갖다 놓으렴.
      notes:
        - phrase: Put it back
          meaning: 제자리에 돌려놓다
          explanation: it은 put과 back 사이에 넣어요. '푸릿백'처럼 들려요.
    - id: s-1810-04
      speaker: Lily
      english: But there's chocolate in our cart.
      korean: 그런데 카트에 초콜릿은 있잖아요.
    - id: s-1810-05
      speaker: Dad
      english: That's for your mom.
      korean: 그건 엄마 거야.
    - id: s-1810-06
      speaker: Lily
      english: Mom doesn't like chocolate.
      korean: 엄마는 초콜릿 안 좋아하는데요.
    - id: s-1810-07
      speaker: Dad
      english: Okay, it's mine.
      korean: 그래, 아빠 거야.
    - id: s-1810-08
      speaker: Dad
      english: You can have just one.
      korean: 딱 하나만 사.
      notes:
        - phrase: just one
          meaning: 딱 하나만
          explanation: 숫자 앞의 just는 그 이상은 아니라고 선을 그어 줘요.

- id: d-1811
  level: A1
  topic: Shopping
  title: A free piece of cheese
  voices: { Clerk: female, Amir: male }
  sentences:
    - id: s-1811-00
      speaker: Clerk
      english: Do you want to try some cheese?
      korean: 치즈 좀 드셔 보실래요?
      notes:
        - phrase: try
          meaning: 먹어 보다
          explanation: 음식에 쓰면 맛을 본다는 뜻이에요. 시식 코너에서 자주 들려요.
    - id: s-1811-01
      speaker: Amir
      english: Sure. Wow, it's strong!
      korean: 좋죠. 와, 맛이 강하네요!
    - id: s-1811-02
      speaker: Clerk
      english: Do you like it?
      korean: 입에 맞으세요?
    - id: s-1811-03
      speaker: Amir
      english: Sorry, it's not for me.
      korean: 죄송해요, 제 취향은 아니네요.
      notes:
        - phrase: not for me
          meaning: 내 취향이 아닌
          explanation: 싫다고 딱 잘라 말하지 않고 부드럽게 거절하는 표현이에요.

- id: d-1812
  level: A1
  topic: Shopping
  title: Five minutes to nine
  voices: { Tara: female, Guard: male }
  sentences:
    - id: s-1812-00
      speaker: Tara
      english: Are you still open?
      korean: 아직 영업하세요?
      notes:
        - phrase: still open
          meaning: 아직 영업 중인
          explanation: 가게 사람에게는 주어를 you로 해서 물어요. 여기서 open은 형용사예요.
    - id: s-1812-01
      speaker: Guard
      english: We close in five minutes.
      korean: 5분 뒤에 닫아요.
      notes:
        - phrase: in five minutes
          meaning: 5분 뒤에
          explanation: 지금부터 얼마 뒤인지 말할 때는 after가 아니라 in을 써요.
    - id: s-1812-02
      speaker: Tara
      english: I only need milk.
      korean: 우유만 사면 돼요.
    - id: s-1812-03
      speaker: Guard
      english: Okay, but please hurry.
      korean: 네, 대신 서둘러 주세요.

- id: d-1813
  level: A1
  topic: Shopping
  title: A call from the supermarket
  voices: { Minho: male, Kate: female }
  sentences:
    - id: s-1813-00
      speaker: Minho
      english: Hi, I'm at the supermarket.
      korean: 여보세요, 나 지금 마트야.
    - id: s-1813-01
      speaker: Minho
      english: I can't read your list.
      korean: 적어 준 걸 못 읽겠어.
    - id: s-1813-02
      speaker: Kate
      english: What's the problem?
      korean: 뭐가 문제야?
    - id: s-1813-03
      speaker: Minho
      english: Is this word soup or soap?
      korean: 이거 수프야, 비누야?
      notes:
        - phrase: soup or soap
          meaning: 수프인지 비누인지
          explanation: soup은 '수웁', soap은 '소웁'에 가까워요. 모음 하나로 뜻이 달라져요.
    - id: s-1813-04
      speaker: Kate
      english: Soap. It's for the bathroom.
      korean: 비누. 욕실에서 쓸 거야.
    - id: s-1813-05
      speaker: Minho
      english: Got it. Next is oil.
      korean: 알았어. 다음은 기름이네.
      notes:
        - phrase: Got it
          meaning: 알았어
          explanation: 설명을 알아들었을 때 하는 말이에요. '가릿'처럼 소리 나요.
    - id: s-1813-06
      speaker: Minho
      english: What kind do you want?
      korean: 어떤 걸로 사?
      notes:
        - phrase: What kind
          meaning: 어떤 종류
          explanation: 종류가 여럿일 때 물어요. 명사를 붙이려면 What kind of oil이라고 해요.
    - id: s-1813-07
      speaker: Kate
      english: The one in the green bottle.
      korean: 초록색 병에 든 거.
    - id: s-1813-08
      speaker: Minho
      english: All the bottles are green.
      korean: 병이 다 초록색이야.
    - id: s-1813-09
      speaker: Kate
      english: It has a tree on it.
      korean: 나무 그림 있는 거야.
    - id: s-1813-10
      speaker: Minho
      english: I see three with trees.
      korean: 나무 있는 게 세 개인데.
    - id: s-1813-11
      speaker: Kate
      english: Can you send me a picture?
      korean: 사진 좀 보내 줄래?
      notes:
        - phrase: send me a picture
          meaning: 사진을 보내 주다
          explanation: send 뒤에는 받는 사람, 보내는 것 순서로 말해요.
    - id: s-1813-12
      speaker: Minho
      english: Okay, check your phone.
      korean: 응, 휴대폰 봐 봐.
    - id: s-1813-13
      speaker: Kate
      english: It's the one on the left.
      korean: 왼쪽에 있는 거야.
      notes:
        - phrase: on the left
          meaning: 왼쪽에
          explanation: 왼쪽, 오른쪽 위치에는 on을 쓰고 the를 붙여요.
    - id: s-1813-14
      speaker: Minho
      english: Great. And what's this last word?
      korean: 좋아. 그리고 이 마지막 글자는 뭐야?
    - id: s-1813-15
      speaker: Kate
      english: That's not a word. It's a heart.
      korean: 그건 글자가 아니야. 하트야.
    - id: s-1813-16
      speaker: Minho
      english: Oh! I love you, too.
      korean: 아! 나도 사랑해.

- id: d-1814
  level: A1
  topic: Shopping
  title: That's my cart
  voices: { Rosa: female, Walter: male }
  sentences:
    - id: s-1814-00
      speaker: Rosa
      english: Excuse me, sir.
      korean: 저기요, 선생님.
      notes:
        - phrase: sir
          meaning: 선생님, 손님
          explanation: 모르는 남성을 정중하게 부르는 말이에요. 여성에게는 ma'am이라고 해요.
    - id: s-1814-01
      speaker: Rosa
      english: I think that's my cart.
      korean: 그거 제 카트 같은데요.
      notes:
        - phrase: I think
          meaning: ~인 것 같아요
          explanation: 확실한 일이라도 앞에 붙이면 지적이 부드러워져요.
    - id: s-1814-02
      speaker: Walter
      english: No, these are my bananas.
      korean: 아닌데요, 이거 제 바나나예요.
    - id: s-1814-03
      speaker: Rosa
      english: Is that your cat food, too?
      korean: 그 고양이 사료도 선생님 거예요?
    - id: s-1814-04
      speaker: Walter
      english: Cat food? I don't have a cat.
      korean: 고양이 사료요? 저는 고양이 안 키우는데.
    - id: s-1814-05
      speaker: Rosa
      english: Your cart is behind you.
      korean: 선생님 카트는 뒤에 있어요.
    - id: s-1814-06
      speaker: Walter
      english: Oh, my mistake!
      korean: 아이고, 제가 착각했네요!
      notes:
        - phrase: my mistake
          meaning: 제 실수예요
          explanation: 가벼운 착각을 바로 인정할 때 써요.
    - id: s-1814-07
      speaker: Rosa
      english: That's okay. They all look the same.
      korean: 괜찮아요. 다 똑같이 생겼잖아요.

- id: d-1815
  level: A1
  topic: Shopping
  title: Which floor are the toys on?
  voices: { Felix: male, Staff: female }
  sentences:
    - id: s-1815-00
      speaker: Felix
      english: What floor are the toys on?
      korean: 장난감은 몇 층에 있어요?
      notes:
        - phrase: What floor
          meaning: 몇 층
          explanation: 층을 물을 때는 how many가 아니라 what이나 which를 써요.
    - id: s-1815-01
      speaker: Staff
      english: They're on the fifth floor.
      korean: 5층에 있습니다.
    - id: s-1815-02
      speaker: Staff
      english: The elevator is on your right.
      korean: 엘리베이터는 오른쪽에 있습니다.

- id: d-1816
  level: A1
  topic: Shopping
  title: A card for Grandpa
  voices: { Ivy: female, Clerk: male }
  sentences:
    - id: s-1816-00
      speaker: Ivy
      english: I'm looking for a birthday card.
      korean: 생일 카드를 찾고 있어요.
      notes:
        - phrase: looking for
          meaning: ~을 찾고 있는
          explanation: 찾는 중일 때는 look for, 찾아냈을 때는 find예요.
    - id: s-1816-01
      speaker: Clerk
      english: Who is it for?
      korean: 누구한테 주실 건데요?
      notes:
        - phrase: Who is it for
          meaning: 누구에게 줄 거예요?
          explanation: 선물 받을 사람을 묻는 말이에요. 끝의 for를 빼면 '누구세요?'가 돼요.
    - id: s-1816-02
      speaker: Ivy
      english: My grandfather. He turns ninety on Sunday.
      korean: 할아버지요. 일요일에 아흔이 되세요.
    - id: s-1816-03
      speaker: Clerk
      english: Wow! This one has a nice poem.
      korean: 와! 이 카드에는 좋은 시가 적혀 있어요.
    - id: s-1816-04
      speaker: Ivy
      english: The letters are too small for him.
      korean: 할아버지가 보시기엔 글씨가 너무 작아요.
    - id: s-1816-05
      speaker: Clerk
      english: Then open this one.
      korean: 그럼 이걸 열어 보세요.
    - id: s-1816-06
      speaker: Ivy
      english: Oh, it plays music!
      korean: 어머, 음악이 나오네요!
      notes:
        - phrase: plays music
          meaning: 음악이 나오다
          explanation: 물건에서 음악이 나올 때는 그 물건을 주어로 하고 play를 써요.
    - id: s-1816-07
      speaker: Clerk
      english: Is it too loud?
      korean: 소리가 너무 큰가요?
    - id: s-1816-08
      speaker: Ivy
      english: No, loud is good for him.
      korean: 아니요, 할아버지한테는 큰 게 좋아요.

- id: d-1817
  level: A1
  topic: Shopping
  title: A bed for my dog
  voices: { Clerk: female, Andre: male }
  sentences:
    - id: s-1817-00
      speaker: Clerk
      english: What a cute dog!
      korean: 강아지가 정말 귀엽네요!
      notes:
        - phrase: What a cute
          meaning: 정말 귀여운 ~네요
          explanation: What a 뒤에 형용사와 명사를 붙이면 감탄하는 말이 돼요.
    - id: s-1817-01
      speaker: Andre
      english: Thanks. He needs a bed.
      korean: 고마워요. 얘 침대가 필요해서요.
    - id: s-1817-02
      speaker: Clerk
      english: How old is he?
      korean: 몇 살이에요?
    - id: s-1817-03
      speaker: Andre
      english: He's three months old.
      korean: 3개월 됐어요.
    - id: s-1817-04
      speaker: Andre
      english: Is this small bed okay?
      korean: 이 작은 침대면 될까요?
    - id: s-1817-05
      speaker: Clerk
      english: For now, yes.
      korean: 지금 당장은요.
      notes:
        - phrase: For now
          meaning: 지금으로서는
          explanation: 나중에는 사정이 달라질 수 있다는 뜻이 담겨 있어요.
    - id: s-1817-06
      speaker: Clerk
      english: But look at his big feet.
      korean: 그런데 발 큰 것 좀 보세요.
    - id: s-1817-07
      speaker: Clerk
      english: These dogs grow very fast.
      korean: 이런 개들은 아주 빨리 커요.
    - id: s-1817-08
      speaker: Andre
      english: Then let's see the large one.
      korean: 그럼 큰 걸로 볼게요.
    - id: s-1817-09
      speaker: Clerk
      english: Look, he's already in it!
      korean: 보세요, 벌써 들어가 있네요!
    - id: s-1817-10
      speaker: Andre
      english: Okay, that's the one.
      korean: 네, 저걸로 해야겠네요.
      notes:
        - phrase: that's the one
          meaning: 바로 그거다
          explanation: 여럿 가운데 딱 맞는 것을 찾았을 때 하는 말이에요.

- id: d-1818
  level: A1
  topic: Shopping
  title: Three things to try on
  voices: { Yuna: female, Clerk: male }
  sentences:
    - id: s-1818-00
      speaker: Yuna
      english: Can I try these on?
      korean: 이것들 입어 봐도 돼요?
      notes:
        - phrase: try these on
          meaning: 이것들을 입어 보다
          explanation: 옷이나 신발을 걸쳐 볼 때는 on을 붙여요. 한 벌이면 try this on이에요.
    - id: s-1818-01
      speaker: Clerk
      english: Sure. How many do you have?
      korean: 그럼요. 몇 벌 가져오셨어요?
    - id: s-1818-02
      speaker: Yuna
      english: Two skirts and a dress.
      korean: 치마 두 벌하고 원피스 한 벌이요.
      notes:
        - phrase: dress
          meaning: 원피스
          explanation: 평소에 입는 원피스도 dress예요. one-piece는 주로 수영복을 가리켜요.
    - id: s-1818-03
      speaker: Clerk
      english: Room four is open.
      korean: 4번 칸이 비어 있어요.

- id: d-1819
  level: A1
  topic: Shopping
  title: Batteries for an old clock
  voices: { Harold: male, Clerk: female }
  sentences:
    - id: s-1819-00
      speaker: Harold
      english: My clock doesn't work.
      korean: 시계가 안 가요.
      notes:
        - phrase: doesn't work
          meaning: 작동하지 않는다
          explanation: 기계가 주어일 때 work는 작동한다는 뜻이에요.
    - id: s-1819-01
      speaker: Harold
      english: I think it needs new batteries.
      korean: 건전지를 갈아야 하나 봐요.
    - id: s-1819-02
      speaker: Clerk
      english: What size do you need?
      korean: 어떤 크기가 필요하세요?
    - id: s-1819-03
      speaker: Harold
      english: I have no idea.
      korean: 전혀 모르겠어요.
      notes:
        - phrase: no idea
          meaning: 전혀 모름
          explanation: I don't know보다 강해서, 짐작도 안 간다는 느낌이에요.
    - id: s-1819-04
      speaker: Harold
      english: But I have the clock here.
      korean: 그래도 시계는 가져왔어요.
    - id: s-1819-05
      speaker: Clerk
      english: Good. Let's open the back.
      korean: 잘하셨어요. 뒤를 열어 볼게요.
    - id: s-1819-06
      speaker: Clerk
      english: You need two of these.
      korean: 이거 두 개 있으면 돼요.
      notes:
        - phrase: two of these
          meaning: 이거 두 개
          explanation: 물건 이름을 몰라도 가리키면서 개수를 말할 수 있어요.
    - id: s-1819-07
      speaker: Harold
      english: Can you put them in for me?
      korean: 좀 끼워 주실 수 있어요?
    - id: s-1819-08
      speaker: Clerk
      english: Sure. There, it's working now.
      korean: 그럼요. 자, 이제 가네요.

- id: d-1820
  level: A1
  topic: Shopping
  title: Picking a watermelon
  voices: { Jade: female, Grandpa: male }
  sentences:
    - id: s-1820-00
      speaker: Jade
      english: Grandpa, why are you hitting the watermelons?
      korean: 할아버지, 수박을 왜 두드리세요?
    - id: s-1820-01
      speaker: Grandpa
      english: I'm listening to them.
      korean: 소리를 듣는 거란다.
      notes:
        - phrase: listening to
          meaning: ~에 귀를 기울이는
          explanation: 일부러 집중해서 들을 때는 hear가 아니라 listen to예요.
    - id: s-1820-02
      speaker: Grandpa
      english: A good one sounds like a drum.
      korean: 좋은 수박은 북소리가 나거든.
      notes:
        - phrase: sounds like
          meaning: ~ 같은 소리가 나다
          explanation: like 뒤에는 명사가 와요. 모양이 비슷하면 looks like라고 해요.
    - id: s-1820-03
      speaker: Jade
      english: Can I try?
      korean: 저도 해 봐도 돼요?
    - id: s-1820-04
      speaker: Grandpa
      english: Go ahead.
      korean: 해 보렴.
      notes:
        - phrase: Go ahead
          meaning: 어서 해 봐
          explanation: 해도 되냐는 물음에 흔쾌히 허락하는 말이에요.
    - id: s-1820-05
      speaker: Jade
      english: This one sounds good!
      korean: 이거 소리 좋아요!
    - id: s-1820-06
      speaker: Grandpa
      english: Yes, but it's very heavy.
      korean: 그렇구나, 그런데 아주 무겁네.
    - id: s-1820-07
      speaker: Jade
      english: We can carry it together.
      korean: 같이 들면 되죠.
    - id: s-1820-08
      speaker: Grandpa
      english: No, let's get a cart.
      korean: 아니다, 카트를 가져오자.

- id: d-1821
  level: A1
  topic: Shopping
  title: Can I test this pen?
  voices: { Noah: male, Clerk: female }
  sentences:
    - id: s-1821-00
      speaker: Noah
      english: Is this pen black or blue?
      korean: 이 펜 검은색이에요, 파란색이에요?
    - id: s-1821-01
      speaker: Clerk
      english: Try it on this paper.
      korean: 이 종이에 써 보세요.
    - id: s-1821-02
      speaker: Noah
      english: Oh, it's green!
      korean: 어, 초록색이네요!
    - id: s-1821-03
      speaker: Clerk
      english: Sorry, it's in the wrong box.
      korean: 죄송해요, 엉뚱한 통에 들어 있었네요.
      notes:
        - phrase: the wrong box
          meaning: 엉뚱한 상자
          explanation: 있어야 할 곳이 아닐 때 wrong을 써요. 앞에는 보통 the가 붙어요.

- id: d-1822
  level: A1
  topic: Shopping
  title: Sitting on every sofa
  voices: { Clerk: male-2, Dana: female, Luis: male }
  sentences:
    - id: s-1822-00
      speaker: Clerk
      english: Good afternoon. What are you looking for?
      korean: 안녕하세요. 뭘 찾으세요?
    - id: s-1822-01
      speaker: Dana
      english: We need a new sofa.
      korean: 새 소파가 필요해서요.
    - id: s-1822-02
      speaker: Clerk
      english: This white one is very popular.
      korean: 이 흰색이 아주 인기가 많아요.
    - id: s-1822-03
      speaker: Luis
      english: We have three little boys.
      korean: 저희가 어린 아들이 셋이에요.
    - id: s-1822-04
      speaker: Clerk
      english: I see. Not white, then.
      korean: 그러시군요. 그럼 흰색은 안 되겠네요.
      notes:
        - phrase: I see
          meaning: 그렇군요
          explanation: 새로 들은 사정을 이해했다는 맞장구예요. I know는 이미 안다는 뜻이라 달라요.
    - id: s-1822-05
      speaker: Dana
      english: I like that gray one.
      korean: 저 회색이 마음에 드는데요.
    - id: s-1822-06
      speaker: Clerk
      english: Please, have a seat.
      korean: 한번 앉아 보세요.
      notes:
        - phrase: have a seat
          meaning: 앉으세요
          explanation: sit down보다 정중해서 손님에게 자리를 권할 때 써요.
    - id: s-1822-07
      speaker: Dana
      english: Oh, it's a little hard.
      korean: 아, 좀 딱딱하네요.
    - id: s-1822-08
      speaker: Luis
      english: Dana, come and try this brown one.
      korean: 데이나, 와서 이 갈색에 앉아 봐.
    - id: s-1822-09
      speaker: Dana
      english: Wow, it's so soft.
      korean: 와, 진짜 푹신하다.
      notes:
        - phrase: soft
          meaning: 푹신한
          explanation: 촉감이 부드러운 것과 쿠션이 푹신한 것에 모두 써요.
    - id: s-1822-10
      speaker: Dana
      english: Is it big enough for five?
      korean: 다섯 명이 앉을 만큼 큰가요?
      notes:
        - phrase: big enough
          meaning: 충분히 큰
          explanation: enough는 형용사 뒤에 와요. enough big이라고 하지 않아요.
    - id: s-1822-11
      speaker: Clerk
      english: Yes, and it's easy to clean.
      korean: 네, 닦기도 쉽고요.
      notes:
        - phrase: easy to clean
          meaning: 닦기 쉬운
          explanation: easy to 뒤에 동사를 붙이면 '~하기 쉽다'가 돼요.
    - id: s-1822-12
      speaker: Dana
      english: What's the price?
      korean: 가격이 어떻게 돼요?
    - id: s-1822-13
      speaker: Clerk
      english: Seven hundred dollars.
      korean: 700달러입니다.
    - id: s-1822-14
      speaker: Dana
      english: What do you think, Luis?
      korean: 어떤 것 같아, 루이스?
      notes:
        - phrase: What do you think
          meaning: 어떻게 생각해?
          explanation: 우리말은 '어떻게'지만 영어에서는 How가 아니라 What으로 물어요.
    - id: s-1822-15
      speaker: Clerk
      english: I think he's sleeping.
      korean: 주무시는 것 같은데요.
    - id: s-1822-16
      speaker: Dana
      english: That means yes.
      korean: 좋다는 뜻이에요.

- id: d-1823
  level: A1
  topic: Shopping
  title: Another black shirt
  voices: { Theo: male, Maya: female }
  sentences:
    - id: s-1823-00
      speaker: Theo
      english: I like this shirt.
      korean: 이 셔츠 마음에 든다.
    - id: s-1823-01
      speaker: Maya
      english: It's black again!
      korean: 또 검은색이잖아!
    - id: s-1823-02
      speaker: Maya
      english: You have ten black shirts.
      korean: 너 검은 셔츠 열 벌 있어.
    - id: s-1823-03
      speaker: Theo
      english: They're all different.
      korean: 다 다른 거야.
    - id: s-1823-04
      speaker: Maya
      english: Look, it comes in blue, too.
      korean: 봐, 이거 파란색도 나와.
      notes:
        - phrase: comes in
          meaning: (색, 크기)로 나오다
          explanation: 같은 상품에 어떤 색이나 사이즈가 있는지 말할 때 써요.
    - id: s-1823-05
      speaker: Theo
      english: Blue isn't my color.
      korean: 파란색은 나한테 안 어울려.
      notes:
        - phrase: my color
          meaning: 나한테 어울리는 색
          explanation: 좋아하는 색보다는 내 얼굴에 잘 받는 색이라는 뜻이에요.
    - id: s-1823-06
      speaker: Maya
      english: Just look in the mirror.
      korean: 거울이나 한번 봐.
    - id: s-1823-07
      speaker: Theo
      english: Hey, that's not bad.
      korean: 오, 괜찮은데.
      notes:
        - phrase: not bad
          meaning: 꽤 괜찮은
          explanation: 기대보다 좋을 때 하는 가벼운 칭찬이에요.
    - id: s-1823-08
      speaker: Maya
      english: So, the blue one?
      korean: 그럼 파란 걸로?
    - id: s-1823-09
      speaker: Theo
      english: Yes, and the black one.
      korean: 응, 검은 것도 같이.

- id: d-1824
  level: A1
  topic: Shopping
  title: My first English book
  voices: { Jiho: male, Bookseller: female }
  sentences:
    - id: s-1824-00
      speaker: Jiho
      english: I want an easy English book.
      korean: 쉬운 영어책을 사고 싶어요.
    - id: s-1824-01
      speaker: Jiho
      english: It's my first one.
      korean: 처음 읽어 보는 거예요.
    - id: s-1824-02
      speaker: Bookseller
      english: Great! What do you like?
      korean: 좋네요! 뭘 좋아하세요?
    - id: s-1824-03
      speaker: Jiho
      english: I like stories about animals.
      korean: 동물 이야기를 좋아해요.
    - id: s-1824-04
      speaker: Bookseller
      english: This one is about a horse.
      korean: 이건 말 이야기예요.
      notes:
        - phrase: is about
          meaning: ~에 관한 내용이다
          explanation: 책이나 영화의 내용을 소개할 때 쓰는 가장 쉬운 표현이에요.
    - id: s-1824-05
      speaker: Jiho
      english: Is it long?
      korean: 길어요?
    - id: s-1824-06
      speaker: Bookseller
      english: Only sixty pages. Take a look.
      korean: 60쪽밖에 안 돼요. 한번 보세요.
      notes:
        - phrase: Take a look
          meaning: 한번 보세요
          explanation: 가볍게 살펴보라고 권하는 말이에요. '테이커룩'처럼 이어져요.
    - id: s-1824-07
      speaker: Jiho
      english: Oh, I can understand this!
      korean: 어, 이해가 되네요!
    - id: s-1824-08
      speaker: Bookseller
      english: Then come back for book two.
      korean: 그럼 2권도 사러 오세요.
      notes:
        - phrase: come back for
          meaning: ~을 사러 다시 오다
          explanation: for 뒤에 다시 오는 목적이 되는 물건을 넣어요.

- id: d-1825
  level: A1
  topic: Shopping
  title: I don't work here
  voices: { Shopper: female, Caleb: male }
  sentences:
    - id: s-1825-00
      speaker: Shopper
      english: Where can I find towels?
      korean: 수건은 어디에 있어요?
      notes:
        - phrase: Where can I find
          meaning: ~은 어디에 있나요?
          explanation: 매장에서 위치를 물을 때 써요. 뒤에 단수, 복수 어느 것이 와도 돼요.
    - id: s-1825-01
      speaker: Caleb
      english: Sorry, I don't work here.
      korean: 죄송한데 저 여기 직원 아니에요.
    - id: s-1825-02
      speaker: Shopper
      english: Oh! It's your red shirt.
      korean: 어머! 빨간 셔츠를 입으셔서요.
    - id: s-1825-03
      speaker: Caleb
      english: I know. You're the third person today.
      korean: 그러게요. 오늘만 세 번째예요.

- id: d-1826
  level: A1
  topic: Shopping
  title: Socks on sale
  voices: { Cashier: male, Priya: female }
  sentences:
    - id: s-1826-00
      speaker: Priya
      english: Just these socks, please.
      korean: 이 양말만 계산해 주세요.
    - id: s-1826-01
      speaker: Cashier
      english: They're on sale today.
      korean: 이거 오늘 할인해요.
      notes:
        - phrase: on sale
          meaning: 할인 중인
          explanation: for sale은 그냥 판매 중이라는 뜻이니 구별하세요.
    - id: s-1826-02
      speaker: Cashier
      english: One pair is four dollars.
      korean: 한 켤레는 4달러예요.
      notes:
        - phrase: One pair
          meaning: 한 켤레
          explanation: 양말이나 신발처럼 두 짝이 한 벌인 것은 pair로 세어요.
    - id: s-1826-03
      speaker: Cashier
      english: But three pairs are only eight.
      korean: 그런데 세 켤레는 8달러밖에 안 해요.
    - id: s-1826-04
      speaker: Priya
      english: Can I choose different colors?
      korean: 다른 색으로 골라도 돼요?
    - id: s-1826-05
      speaker: Cashier
      english: Yes, any color is fine.
      korean: 네, 아무 색이나 괜찮아요.
    - id: s-1826-06
      speaker: Priya
      english: Good. I always lose my socks.
      korean: 잘됐네요. 양말을 맨날 잃어버리거든요.
    - id: s-1826-07
      speaker: Cashier
      english: Then get the same color.
      korean: 그럼 같은 색으로 사세요.
    - id: s-1826-08
      speaker: Priya
      english: Good idea. Three white pairs, please.
      korean: 좋은 생각이네요. 흰색 세 켤레 주세요.

- id: d-1827
  level: A1
  topic: Shopping
  title: Gloves for a cold day
  voices: { Seller: female, Mateo: male }
  sentences:
    - id: s-1827-00
      speaker: Seller
      english: Your hands are all red!
      korean: 손이 온통 빨갛네요!
    - id: s-1827-01
      speaker: Mateo
      english: I know. It's my first winter here.
      korean: 그러게요. 여기서 맞는 첫 겨울이에요.
    - id: s-1827-02
      speaker: Mateo
      english: Do you have warm gloves?
      korean: 따뜻한 장갑 있어요?
    - id: s-1827-03
      speaker: Seller
      english: These are very warm.
      korean: 이게 아주 따뜻해요.
    - id: s-1827-04
      speaker: Mateo
      english: Can I use my phone with them?
      korean: 끼고 휴대폰도 쓸 수 있어요?
    - id: s-1827-05
      speaker: Seller
      english: Yes, with these two fingers.
      korean: 네, 이 두 손가락으로요.
    - id: s-1827-06
      speaker: Mateo
      english: Nice. They fit well.
      korean: 좋네요. 잘 맞아요.
      notes:
        - phrase: fit well
          meaning: 잘 맞다
          explanation: fit은 크기가 맞는다는 뜻이에요. 어울린다는 뜻과는 달라요.
    - id: s-1827-07
      speaker: Seller
      english: They're twelve dollars. Anything else?
      korean: 12달러예요. 더 필요한 건요?
      notes:
        - phrase: Anything else
          meaning: 더 필요한 거 있으세요?
          explanation: 계산 전에 흔히 듣는 말이에요. 없으면 That's all이라고 답해요.
    - id: s-1827-08
      speaker: Mateo
      english: Yes, something for my ears!
      korean: 있어요, 귀 덮을 거요!
      notes:
        - phrase: something for
          meaning: ~에 쓸 만한 것
          explanation: 물건 이름을 모를 때 for 뒤에 용도만 말해도 통해요.

- id: d-1828
  level: A1
  topic: Shopping
  title: One toothbrush, not six
  voices: { Wendy: female, Clerk: male }
  sentences:
    - id: s-1828-00
      speaker: Wendy
      english: Can I buy just one toothbrush?
      korean: 칫솔 하나만 살 수 있어요?
    - id: s-1828-01
      speaker: Clerk
      english: Sorry, we only have packs of six.
      korean: 죄송해요, 여섯 개 묶음밖에 없어요.
      notes:
        - phrase: packs of six
          meaning: 여섯 개들이 묶음
          explanation: pack of 뒤에 숫자를 넣어 한 묶음에 든 개수를 말해요.
    - id: s-1828-02
      speaker: Wendy
      english: That's too many for one night.
      korean: 하룻밤 쓰기엔 너무 많네요.
    - id: s-1828-03
      speaker: Clerk
      english: Try the store across the street.
      korean: 길 건너 가게에 가 보세요.
      notes:
        - phrase: across the street
          meaning: 길 건너에
          explanation: 장소 바로 뒤에 붙여서 어느 곳인지 알려 줘요.

- id: d-1829
  level: A1
  topic: Shopping
  title: The neighbor's yard sale
  voices: { Hana: female, George: male, Ben: male-2 }
  sentences:
    - id: s-1829-00
      speaker: Hana
      english: Good morning! Is all this for sale?
      korean: 안녕하세요! 이거 다 파는 거예요?
      notes:
        - phrase: for sale
          meaning: 팔려고 내놓은
          explanation: 파는 물건인지 확인할 때 써요. 안 파는 것은 not for sale이에요.
    - id: s-1829-01
      speaker: George
      english: Yes, we're moving next week.
      korean: 네, 다음 주에 이사 가거든요.
      notes:
        - phrase: moving
          meaning: 이사하는
          explanation: move는 뒤에 house가 없어도 이사한다는 뜻이 돼요.
    - id: s-1829-02
      speaker: Hana
      english: I like this lamp.
      korean: 이 스탠드 마음에 드네요.
      notes:
        - phrase: lamp
          meaning: 스탠드
          explanation: 책상이나 바닥에 놓는 조명은 stand가 아니라 lamp예요.
    - id: s-1829-03
      speaker: Hana
      english: Does it work?
      korean: 불은 들어와요?
    - id: s-1829-04
      speaker: George
      english: Yes, it's like new.
      korean: 네, 새것 같아요.
    - id: s-1829-05
      speaker: George
      english: It's yours for five dollars.
      korean: 5달러에 가져가세요.
      notes:
        - phrase: It's yours for
          meaning: ~에 드릴게요
          explanation: 파는 사람이 값을 부를 때 쓰는 친근한 말이에요.
    - id: s-1829-06
      speaker: Hana
      english: Great. And these cups?
      korean: 좋아요. 이 컵들은요?
    - id: s-1829-07
      speaker: George
      english: Two dollars for all four.
      korean: 네 개 다 해서 2달러요.
    - id: s-1829-08
      speaker: Hana
      english: How much is the guitar?
      korean: 기타는 얼마예요?
    - id: s-1829-09
      speaker: George
      english: Ten dollars.
      korean: 10달러요.
    - id: s-1829-10
      speaker: Ben
      english: Dad, wait! That's my guitar!
      korean: 아빠, 잠깐만요! 그거 제 기타예요!
    - id: s-1829-11
      speaker: George
      english: But you never play it.
      korean: 너 치지도 않잖아.
    - id: s-1829-12
      speaker: Ben
      english: I can start today.
      korean: 오늘부터 치면 되죠.
    - id: s-1829-13
      speaker: Hana
      english: It's okay. You keep it.
      korean: 괜찮아요. 그냥 갖고 있어요.
      notes:
        - phrase: keep it
          meaning: 계속 가지다
          explanation: 남에게 주거나 버리지 않고 그대로 갖는다는 뜻이에요.
    - id: s-1829-14
      speaker: Hana
      english: Just the lamp and the cups, then.
      korean: 그럼 스탠드하고 컵만 할게요.
    - id: s-1829-15
      speaker: George
      english: That's seven dollars.
      korean: 7달러예요.
    - id: s-1829-16
      speaker: Ben
      english: Do you want Dad's golf bag, too?
      korean: 아빠 골프 가방도 사실래요?
    - id: s-1829-17
      speaker: George
      english: Ben, go inside.
      korean: 벤, 집에 들어가.

- id: d-1830
  level: A1
  topic: Shopping
  title: Too high for me
  voices: { Edith: female, Jamal: male }
  sentences:
    - id: s-1830-00
      speaker: Edith
      english: Excuse me, can you help me?
      korean: 저기, 좀 도와줄래요?
    - id: s-1830-01
      speaker: Edith
      english: I can't reach the tea.
      korean: 차에 손이 안 닿아서요.
      notes:
        - phrase: can't reach
          meaning: 손이 안 닿다
          explanation: reach 뒤에는 to 없이 물건을 바로 말해요.
    - id: s-1830-02
      speaker: Jamal
      english: Sure. Which one do you want?
      korean: 그럼요. 어느 걸로 드릴까요?
      notes:
        - phrase: Which one
          meaning: 어느 것
          explanation: 눈앞의 몇 가지 가운데 고를 때는 what보다 which를 써요.
    - id: s-1830-03
      speaker: Edith
      english: The orange box at the top.
      korean: 맨 위에 있는 주황색 상자요.
    - id: s-1830-04
      speaker: Jamal
      english: This one?
      korean: 이거요?
    - id: s-1830-05
      speaker: Edith
      english: No, the next one.
      korean: 아니, 그 옆에 거요.
    - id: s-1830-06
      speaker: Jamal
      english: Here you are.
      korean: 여기 있습니다.
      notes:
        - phrase: Here you are
          meaning: 여기 있어요
          explanation: 물건을 건네면서 하는 말이에요. Here you go도 같은 뜻이에요.
    - id: s-1830-07
      speaker: Edith
      english: Can you get two more?
      korean: 두 개 더 꺼내 줄래요?
    - id: s-1830-08
      speaker: Jamal
      english: Sure. I can put them in your cart.
      korean: 그럼요. 카트에 넣어 드릴게요.
