- id: d-5400
  level: A1
  topic: Money
  title: A coin for the locker
  voices: { Tina: female, Joel: male }
  sentences:
    - id: s-5400-00
      speaker: Tina
      english: Do you have a quarter?
      korean: 25센트짜리 동전 있어?
      notes:
        - phrase: a quarter
          meaning: 25센트 동전
          explanation: 1달러의 4분의 1이라서 붙은 이름이에요. 사물함이나 빨래방에서 많이 써요.
    - id: s-5400-01
      speaker: Tina
      english: I need one for the locker.
      korean: 사물함에 하나 넣어야 하거든.
    - id: s-5400-02
      speaker: Joel
      english: Here, it's my last one.
      korean: 여기, 마지막 하나야.
    - id: s-5400-03
      speaker: Tina
      english: Then let's share the locker.
      korean: 그럼 사물함 같이 쓰자.

- id: d-5401
  level: A1
  topic: Money
  title: Where's my wallet?
  voices: { Carlos: male, Beth: female }
  sentences:
    - id: s-5401-00
      speaker: Carlos
      english: Wait, where's my wallet?
      korean: 잠깐, 내 지갑 어디 갔지?
      notes:
        - phrase: wallet
          meaning: 지갑
          explanation: 돈과 카드를 넣는 지갑이에요. 미국에서 purse는 주로 핸드백을 말해요.
    - id: s-5401-01
      speaker: Beth
      english: Is it in your back pocket?
      korean: 뒷주머니에 있는 거 아니야?
    - id: s-5401-02
      speaker: Carlos
      english: No, it's not there.
      korean: 아니, 없어.
    - id: s-5401-03
      speaker: Carlos
      english: All my cards are in it!
      korean: 카드가 다 거기 들어 있는데!
    - id: s-5401-04
      speaker: Beth
      english: Calm down. Look in your bag.
      korean: 진정해. 가방 안을 봐.
      notes:
        - phrase: Calm down
          meaning: 진정해
          explanation: 당황한 사람을 달랠 때 써요. calm은 '캄'처럼 소리 나요.
    - id: s-5401-05
      speaker: Carlos
      english: I can't. My hands are full.
      korean: 못 봐. 남는 손이 없어.
      notes:
        - phrase: hands are full
          meaning: 남는 손이 없다
          explanation: 양손에 뭘 들고 있을 때도, 일이 많아 바쁠 때도 써요.
    - id: s-5401-06
      speaker: Beth
      english: What's in your left hand?
      korean: 왼손에 든 건 뭔데?
    - id: s-5401-07
      speaker: Carlos
      english: Oh. It's my wallet.
      korean: 아. 내 지갑이네.
    - id: s-5401-08
      speaker: Beth
      english: You really need some sleep.
      korean: 너 정말 잠 좀 자야겠다.

- id: d-5402
  level: A1
  topic: Money
  title: Is there an ATM near here?
  voices: { Yusuf: male, Passerby: female }
  sentences:
    - id: s-5402-00
      speaker: Yusuf
      english: Is there an ATM near here?
      korean: 이 근처에 현금 인출기 있나요?
      notes:
        - phrase: near here
          meaning: 이 근처에
          explanation: here 앞에 다른 전치사를 넣지 않아요. around here도 같은 뜻이에요.
    - id: s-5402-01
      speaker: Passerby
      english: Yes, there's one inside that hotel.
      korean: 네, 저 호텔 안에 하나 있어요.

- id: d-5403
  level: A1
  topic: Money
  title: Opening the piggy bank
  voices: { Max: male, Mom: female }
  sentences:
    - id: s-5403-00
      speaker: Max
      english: Mom, my piggy bank is full!
      korean: 엄마, 돼지 저금통이 꽉 찼어요!
      notes:
        - phrase: piggy bank
          meaning: 저금통
          explanation: 돼지 모양이 아니어도 동전 저금통을 흔히 이렇게 불러요.
    - id: s-5403-01
      speaker: Mom
      english: Wow, it's really heavy.
      korean: 와, 정말 무겁네.
    - id: s-5403-02
      speaker: Max
      english: Can we open it now?
      korean: 지금 열어 봐도 돼요?
    - id: s-5403-03
      speaker: Mom
      english: Sure. Let's count it together.
      korean: 그럼. 같이 세어 보자.
    - id: s-5403-04
      speaker: Mom
      english: Put the big coins here.
      korean: 큰 동전은 여기에 놓으렴.
    - id: s-5403-05
      speaker: Max
      english: Is this money, too?
      korean: 이것도 돈이에요?
    - id: s-5403-06
      speaker: Mom
      english: No, honey. That's a button.
      korean: 아니, 얘야. 그건 단추야.
      notes:
        - phrase: honey
          meaning: 얘야, 여보
          explanation: 연인뿐 아니라 자녀를 다정하게 부를 때도 써요.
    - id: s-5403-07
      speaker: Max
      english: So how much do I have?
      korean: 그럼 저 얼마 있어요?
      notes:
        - phrase: how much
          meaning: 얼마
          explanation: 동전 개수는 how many로, 금액은 how much로 물어요.
    - id: s-5403-08
      speaker: Mom
      english: You have thirty-two dollars.
      korean: 32달러 있네.
    - id: s-5403-09
      speaker: Max
      english: I'm rich!
      korean: 저 부자예요!
    - id: s-5403-10
      speaker: Mom
      english: What are you saving for?
      korean: 뭐 사려고 모으는 거야?
      notes:
        - phrase: saving for
          meaning: ~을 위해 돈을 모으는
          explanation: 돈을 모으는 것은 collect가 아니라 save예요. 목표는 for 뒤에 와요.
    - id: s-5403-11
      speaker: Max
      english: A horse.
      korean: 말이요.
    - id: s-5403-12
      speaker: Mom
      english: A toy horse?
      korean: 장난감 말?
    - id: s-5403-13
      speaker: Max
      english: No, a real one. Is it enough?
      korean: 아니요, 진짜 말이요. 이거면 돼요?
      notes:
        - phrase: a real one
          meaning: 진짜인 것
          explanation: one이 앞에 나온 horse를 대신해요.
    - id: s-5403-14
      speaker: Mom
      english: Not yet. Horses cost a lot.
      korean: 아직은 안 돼. 말은 아주 비싸거든.
      notes:
        - phrase: cost a lot
          meaning: 돈이 많이 들다
          explanation: 물건을 주어로 써요. are expensive와 비슷한 뜻이에요.
    - id: s-5403-15
      speaker: Max
      english: Then I need a bigger pig.
      korean: 그럼 더 큰 돼지가 있어야겠네요.
    - id: s-5403-16
      speaker: Mom
      english: Yes, a very, very big pig.
      korean: 그래, 아주아주 큰 돼지가.

- id: d-5404
  level: A1
  topic: Money
  title: The small coin is ten cents
  voices: { Haeun: female, Doug: male }
  sentences:
    - id: s-5404-00
      speaker: Haeun
      english: I don't understand American coins.
      korean: 미국 동전은 도무지 모르겠어.
    - id: s-5404-01
      speaker: Haeun
      english: What do you call this one?
      korean: 이건 뭐라고 불러?
      notes:
        - phrase: What do you call
          meaning: ~을 뭐라고 불러?
          explanation: 물건의 이름을 물을 때 써요. How가 아니라 What으로 시작해요.
    - id: s-5404-02
      speaker: Doug
      english: That's a nickel. It's five cents.
      korean: 그건 니켈이야. 5센트.
    - id: s-5404-03
      speaker: Haeun
      english: And this little one?
      korean: 그럼 이 작은 건?
    - id: s-5404-04
      speaker: Doug
      english: That's a dime. It's ten cents.
      korean: 그건 다임이야. 10센트.
      notes:
        - phrase: a dime
          meaning: 10센트 동전
          explanation: 미국 동전 중 가장 작고, 숫자 10 대신 ONE DIME이라고 적혀 있어요.
    - id: s-5404-05
      speaker: Haeun
      english: So the small one is more money?
      korean: 그럼 작은 게 더 큰 돈이야?
    - id: s-5404-06
      speaker: Doug
      english: That's right.
      korean: 맞아.
    - id: s-5404-07
      speaker: Haeun
      english: That doesn't make sense.
      korean: 말이 안 되잖아.
      notes:
        - phrase: make sense
          meaning: 말이 되다
          explanation: 이치에 맞아서 이해가 간다는 뜻이에요. 주어는 사람이 아니라 내용일 때가 많아요.
    - id: s-5404-08
      speaker: Doug
      english: I know. Just don't look at the size.
      korean: 그러게. 그냥 크기는 보지 마.

- id: d-5405
  level: A1
  topic: Money
  title: The barber only takes cash
  voices: { Barber: female, Winston: male }
  sentences:
    - id: s-5405-00
      speaker: Barber
      english: All done. That's twenty dollars.
      korean: 다 됐습니다. 20달러예요.
    - id: s-5405-01
      speaker: Winston
      english: Do you take cards?
      korean: 카드 되나요?
      notes:
        - phrase: take cards
          meaning: 카드를 받다
          explanation: 어떤 결제 수단이 되는지 물을 때는 receive가 아니라 take를 써요.
    - id: s-5405-02
      speaker: Barber
      english: Sorry, it's cash only.
      korean: 죄송해요, 현금만 받아요.
      notes:
        - phrase: cash only
          meaning: 현금만 가능
          explanation: 작은 가게의 문이나 계산대에 자주 붙어 있는 문구예요.
    - id: s-5405-03
      speaker: Winston
      english: Oh, no. I only have three dollars.
      korean: 이런. 3달러밖에 없는데요.
    - id: s-5405-04
      speaker: Barber
      english: There's a bank next door.
      korean: 바로 옆에 은행이 있어요.
      notes:
        - phrase: next door
          meaning: 바로 옆집에
          explanation: 앞에 in이나 at을 붙이지 않고 그대로 써요.
    - id: s-5405-05
      speaker: Winston
      english: Do you want to keep my phone?
      korean: 제 휴대폰이라도 맡아 두실래요?
    - id: s-5405-06
      speaker: Barber
      english: No, I know your mother.
      korean: 아니에요, 손님 어머니를 아는걸요.
    - id: s-5405-07
      speaker: Winston
      english: Okay, give me two minutes!
      korean: 네, 2분만 기다려 주세요!

- id: d-5406
  level: A1
  topic: Money
  title: Five dollars for lunch
  voices: { Dina: female, Seth: male }
  sentences:
    - id: s-5406-00
      speaker: Seth
      english: Why aren't you eating?
      korean: 너 왜 안 먹어?
    - id: s-5406-01
      speaker: Dina
      english: My money is in my other bag.
      korean: 돈이 다른 가방에 있어.
    - id: s-5406-02
      speaker: Dina
      english: Can I borrow five dollars?
      korean: 5달러만 빌릴 수 있을까?
      notes:
        - phrase: borrow
          meaning: 빌리다
          explanation: 내가 빌려 오는 것은 borrow, 남에게 빌려주는 것은 lend예요.
    - id: s-5406-03
      speaker: Seth
      english: Five isn't enough. Take ten.
      korean: 5달러로는 모자라. 10달러 가져가.
    - id: s-5406-04
      speaker: Dina
      english: Are you sure?
      korean: 정말 괜찮아?
      notes:
        - phrase: Are you sure
          meaning: 정말 그래도 돼?
          explanation: 호의를 받기 전에 한 번 더 확인하는 말이에요.
    - id: s-5406-05
      speaker: Seth
      english: Yes, I can hear your stomach.
      korean: 그럼, 네 배에서 소리 나는 거 다 들려.
    - id: s-5406-06
      speaker: Dina
      english: Can I give it back tomorrow?
      korean: 내일 돌려줘도 돼?
    - id: s-5406-07
      speaker: Seth
      english: Sure, no hurry.
      korean: 그래, 천천히 줘.
      notes:
        - phrase: no hurry
          meaning: 급할 것 없어
          explanation: 서두르지 않아도 된다고 안심시킬 때 써요. no rush라고도 해요.
    - id: s-5406-08
      speaker: Seth
      english: Now go get some food.
      korean: 얼른 가서 뭐 좀 사 와.

- id: d-5407
  level: A1
  topic: Money
  title: Money on the floor
  voices: { Aisha: female, Stranger: male }
  sentences:
    - id: s-5407-00
      speaker: Aisha
      english: Excuse me, is this yours?
      korean: 저기요, 혹시 이거 본인 거예요?
      notes:
        - phrase: is this yours
          meaning: 이거 본인 거예요?
          explanation: 주운 물건의 주인을 찾을 때 써요. yours 뒤에는 명사를 붙이지 않아요.
    - id: s-5407-01
      speaker: Stranger
      english: My twenty dollars! Thank you!
      korean: 제 20달러네요! 고맙습니다!
    - id: s-5407-02
      speaker: Aisha
      english: Be careful. Your bag is open.
      korean: 조심하세요. 가방이 열려 있어요.

- id: d-5408
  level: A1
  topic: Money
  title: Won to dollars
  voices: { Teller: female, Minjae: male }
  sentences:
    - id: s-5408-00
      speaker: Teller
      english: Hello, how can I help you?
      korean: 안녕하세요, 무엇을 도와드릴까요?
    - id: s-5408-01
      speaker: Minjae
      english: Can I change money here?
      korean: 여기서 환전할 수 있나요?
      notes:
        - phrase: change money
          meaning: 환전하다
          explanation: exchange money라고도 해요. 여행 중에는 둘 다 잘 통해요.
    - id: s-5408-02
      speaker: Teller
      english: Yes. What do you have?
      korean: 네. 어느 나라 돈을 갖고 계세요?
    - id: s-5408-03
      speaker: Minjae
      english: Korean won. I need dollars.
      korean: 한국 원화요. 달러가 필요해요.
    - id: s-5408-04
      speaker: Teller
      english: Can I see your passport?
      korean: 여권 좀 보여 주시겠어요?
    - id: s-5408-05
      speaker: Minjae
      english: Here it is.
      korean: 여기 있어요.
    - id: s-5408-06
      speaker: Teller
      english: You get two hundred dollars.
      korean: 200달러 받으시게 돼요.
    - id: s-5408-07
      speaker: Teller
      english: Do you want big or small bills?
      korean: 큰 지폐로 드릴까요, 소액권으로 드릴까요?
      notes:
        - phrase: small bills
          meaning: 소액권
          explanation: 미국에서는 지폐를 bill이라고 해요. small은 크기가 아니라 금액이 작다는 뜻이에요.
    - id: s-5408-08
      speaker: Minjae
      english: Ten twenties, please.
      korean: 20달러짜리 열 장으로 주세요.
      notes:
        - phrase: twenties
          meaning: 20달러짜리 지폐들
          explanation: 숫자만으로 그 금액의 지폐를 가리켜요. 여러 장이면 ones, fives처럼 복수형으로 말해요.

- id: d-5409
  level: A1
  topic: Money
  title: Too much change
  voices: { Cashier: male, Olga: female }
  sentences:
    - id: s-5409-00
      speaker: Cashier
      english: Here's your change.
      korean: 거스름돈 여기 있습니다.
      notes:
        - phrase: change
          meaning: 거스름돈
          explanation: 이 뜻일 때는 셀 수 없어서 a나 s를 붙이지 않아요.
    - id: s-5409-01
      speaker: Olga
      english: Wait, this isn't right.
      korean: 잠깐만요, 이거 안 맞는데요.
    - id: s-5409-02
      speaker: Cashier
      english: Is it not enough?
      korean: 모자라나요?
    - id: s-5409-03
      speaker: Olga
      english: No, it's too much.
      korean: 아니요, 너무 많아요.
    - id: s-5409-04
      speaker: Olga
      english: This is a ten, not a one.
      korean: 이건 1달러가 아니라 10달러짜리예요.
    - id: s-5409-05
      speaker: Cashier
      english: Oh, you're right!
      korean: 아, 그러네요!
    - id: s-5409-06
      speaker: Cashier
      english: Sorry, it's my first day.
      korean: 죄송해요, 오늘이 첫날이라서요.
      notes:
        - phrase: my first day
          meaning: 출근 첫날
          explanation: 일터에서는 뒤에 at work를 붙이지 않아도 통해요.
    - id: s-5409-07
      speaker: Olga
      english: Don't worry. You're doing fine.
      korean: 괜찮아요. 잘하고 계세요.
      notes:
        - phrase: doing fine
          meaning: 잘하고 있는
          explanation: 서툴러서 긴장한 사람을 격려할 때 써요.

- id: d-5410
  level: A1
  topic: Money
  title: Can I have more allowance?
  voices: { Sophie: female, Dad: male, Grandpa: male-2 }
  sentences:
    - id: s-5410-00
      speaker: Sophie
      english: Dad, can we talk about my allowance?
      korean: 아빠, 제 용돈 얘기 좀 해도 돼요?
      notes:
        - phrase: allowance
          meaning: 용돈
          explanation: 부모가 정기적으로 주는 용돈을 미국에서는 이렇게 불러요.
    - id: s-5410-01
      speaker: Dad
      english: Sure. What about it?
      korean: 그럼. 용돈이 왜?
      notes:
        - phrase: What about it
          meaning: 그게 왜?
          explanation: 상대가 꺼낸 주제에 대해 무슨 말을 하려는지 물어요.
    - id: s-5410-02
      speaker: Sophie
      english: I get five dollars a week.
      korean: 저 일주일에 5달러 받잖아요.
      notes:
        - phrase: a week
          meaning: 일주일에
          explanation: 여기서 a는 '~마다'라는 뜻이에요. a day, a month도 똑같이 써요.
    - id: s-5410-03
      speaker: Sophie
      english: All my friends get ten.
      korean: 친구들은 다 10달러 받아요.
    - id: s-5410-04
      speaker: Dad
      english: All of them?
      korean: 전부 다?
    - id: s-5410-05
      speaker: Sophie
      english: Well, one of them.
      korean: 음, 한 명이요.
    - id: s-5410-06
      speaker: Dad
      english: What do you spend it on?
      korean: 용돈을 어디에 쓰는데?
      notes:
        - phrase: spend it on
          meaning: 그 돈을 ~에 쓰다
          explanation: 돈을 쓰는 대상 앞에는 on을 붙여요.
    - id: s-5410-07
      speaker: Sophie
      english: Snacks and stickers.
      korean: 간식이랑 스티커요.
    - id: s-5410-08
      speaker: Dad
      english: Can you wash the dishes on Sundays?
      korean: 일요일마다 설거지할 수 있어?
      notes:
        - phrase: on Sundays
          meaning: 일요일마다
          explanation: 요일에 s를 붙이면 매주 반복된다는 뜻이에요.
    - id: s-5410-09
      speaker: Sophie
      english: Yes, I can!
      korean: 네, 할 수 있어요!
    - id: s-5410-10
      speaker: Dad
      english: Then you can have seven.
      korean: 그럼 7달러 줄게.
    - id: s-5410-11
      speaker: Sophie
      english: Okay, it's a deal.
      korean: 좋아요, 약속한 거예요.
      notes:
        - phrase: it's a deal
          meaning: 그렇게 하기로 해요
          explanation: 서로 조건에 합의했을 때 하는 말이에요.
    - id: s-5410-12
      speaker: Grandpa
      english: Sophie, come here a minute.
      korean: 소피, 잠깐 이리 와 보렴.
    - id: s-5410-13
      speaker: Grandpa
      english: Here's three more. Don't tell your dad.
      korean: 여기 3달러 더 있다. 아빠한테는 말하지 마라.
    - id: s-5410-14
      speaker: Dad
      english: I can hear you, Dad.
      korean: 다 들려요, 아버지.
    - id: s-5410-15
      speaker: Grandpa
      english: What? My ears are bad.
      korean: 뭐라고? 내가 귀가 어두워서.
    - id: s-5410-16
      speaker: Sophie
      english: I love you, Grandpa!
      korean: 할아버지, 사랑해요!

- id: d-5411
  level: A1
  topic: Money
  title: Fifteen or fifty?
  voices: { Driver: male, Nari: female }
  sentences:
    - id: s-5411-00
      speaker: Driver
      english: Here we are. That's fifteen dollars.
      korean: 다 왔습니다. 15달러예요.
    - id: s-5411-01
      speaker: Nari
      english: Fifty? That's so expensive!
      korean: 50달러요? 너무 비싸요!
    - id: s-5411-02
      speaker: Driver
      english: No, fifteen. One, five.
      korean: 아니요, 15달러요. 일, 오.
      notes:
        - phrase: fifteen
          meaning: "15"
          explanation: fifteen은 뒤의 '틴'을 또렷하게, fifty는 앞을 세게 말해요. 헷갈리면 숫자를 하나씩 불러요.
    - id: s-5411-03
      speaker: Nari
      english: Oh, good. Keep the change.
      korean: 아, 다행이네요. 잔돈은 괜찮아요.
      notes:
        - phrase: Keep the change
          meaning: 거스름돈은 가지세요
          explanation: 현금을 내면서 남는 돈을 팁으로 줄 때 써요.

- id: d-5412
  level: A1
  topic: Money
  title: Grandma's first time at the ATM
  voices: { Grandma: female, Ethan: male }
  sentences:
    - id: s-5412-00
      speaker: Grandma
      english: I don't like these machines.
      korean: 난 이런 기계가 영 싫구나.
    - id: s-5412-01
      speaker: Ethan
      english: It's easy. Put your card in here.
      korean: 쉬워요. 여기에 카드를 넣으세요.
    - id: s-5412-02
      speaker: Grandma
      english: Like this?
      korean: 이렇게?
      notes:
        - phrase: Like this
          meaning: 이렇게요?
          explanation: 직접 해 보이면서 맞는지 확인하는 말이에요.
    - id: s-5412-03
      speaker: Ethan
      english: No, the other way.
      korean: 아니요, 반대로요.
      notes:
        - phrase: the other way
          meaning: 반대 방향으로
          explanation: 카드나 열쇠를 거꾸로 넣었을 때 알려 주는 말이에요.
    - id: s-5412-04
      speaker: Ethan
      english: How much do you want to take out?
      korean: 얼마 찾으실 거예요?
      notes:
        - phrase: take out
          meaning: (돈을) 찾다
          explanation: 계좌에서 돈을 찾는 것은 find가 아니라 take out이에요.
    - id: s-5412-05
      speaker: Grandma
      english: Sixty dollars.
      korean: 60달러.
    - id: s-5412-06
      speaker: Ethan
      english: Then press this button.
      korean: 그럼 이 버튼을 누르세요.
    - id: s-5412-07
      speaker: Grandma
      english: Oh, here it comes! Thank you.
      korean: 오, 나온다! 고맙구나.
    - id: s-5412-08
      speaker: Ethan
      english: You're welcome, Grandma.
      korean: 뭘요, 할머니.
    - id: s-5412-09
      speaker: Grandma
      english: I'm talking to the machine, dear.
      korean: 얘야, 기계한테 한 말이란다.

- id: d-5413
  level: A1
  topic: Money
  title: We have a winning ticket
  voices: { Phil: male, Rita: female }
  sentences:
    - id: s-5413-00
      speaker: Phil
      english: Rita, look! This ticket is a winner!
      korean: 리타, 봐! 이 복권 당첨됐어!
      notes:
        - phrase: a winner
          meaning: 당첨된 것
          explanation: 이긴 사람뿐 아니라 당첨된 복권도 winner라고 해요.
    - id: s-5413-01
      speaker: Rita
      english: Are you kidding?
      korean: 농담이지?
      notes:
        - phrase: Are you kidding
          meaning: 농담이지?
          explanation: 믿기 힘든 소식을 듣고 놀랐을 때 써요.
    - id: s-5413-02
      speaker: Phil
      english: No, check the numbers.
      korean: 아니야, 번호 확인해 봐.
    - id: s-5413-03
      speaker: Rita
      english: We can buy a house!
      korean: 우리 집 살 수 있겠다!
    - id: s-5413-04
      speaker: Rita
      english: I'm calling my boss right now.
      korean: 나 지금 당장 사장님한테 전화할래.
    - id: s-5413-05
      speaker: Phil
      english: Wait, don't do that.
      korean: 잠깐, 그러지 마.
    - id: s-5413-06
      speaker: Rita
      english: Why not? How much is it?
      korean: 왜? 얼마인데?
    - id: s-5413-07
      speaker: Phil
      english: Four dollars.
      korean: 4달러.
    - id: s-5413-08
      speaker: Rita
      english: Well, it's better than nothing.
      korean: 뭐, 꽝보다는 낫네.
      notes:
        - phrase: better than nothing
          meaning: 없는 것보다는 나은
          explanation: 기대보다 적지만 아쉬운 대로 받아들일 때 써요.

- id: d-5414
  level: A1
  topic: Money
  title: Ten dollars each for the coach
  voices: { Lila: female, Raj: male, Kevin: male-2 }
  sentences:
    - id: s-5414-00
      speaker: Lila
      english: Let's get a present for our coach.
      korean: 우리 코치님께 선물 하나 하자.
    - id: s-5414-01
      speaker: Raj
      english: Good idea. How much do we need?
      korean: 좋은 생각이야. 얼마 필요해?
    - id: s-5414-02
      speaker: Lila
      english: Thirty dollars, so ten each.
      korean: 30달러, 그러니까 한 사람에 10달러.
    - id: s-5414-03
      speaker: Raj
      english: I'm in. Here's mine.
      korean: 난 할게. 여기 내 거.
      notes:
        - phrase: I'm in
          meaning: 나도 낄게
          explanation: 계획에 함께하겠다는 말이에요. 빠질 때는 I'm out이라고 해요.
    - id: s-5414-04
      speaker: Kevin
      english: Sorry, I only have six.
      korean: 미안, 난 6달러밖에 없어.
    - id: s-5414-05
      speaker: Lila
      english: That's okay. I can pay the rest.
      korean: 괜찮아. 나머지는 내가 낼게.
      notes:
        - phrase: the rest
          meaning: 나머지
          explanation: the와 함께 쓰면 휴식이 아니라 남은 부분이라는 뜻이 돼요.
    - id: s-5414-06
      speaker: Kevin
      english: Then let me make the card.
      korean: 그럼 카드는 내가 만들게.
    - id: s-5414-07
      speaker: Raj
      english: Great, you're good at drawing.
      korean: 좋아, 너 그림 잘 그리잖아.
      notes:
        - phrase: good at
          meaning: ~을 잘하는
          explanation: at 뒤에는 명사나 동사의 ing형이 와요.
    - id: s-5414-08
      speaker: Lila
      english: And remember, it's a secret.
      korean: 그리고 잊지 마, 비밀이야.

- id: d-5415
  level: A1
  topic: Money
  title: Put your money away
  voices: { Visitor: male, Staff: female }
  sentences:
    - id: s-5415-00
      speaker: Visitor
      english: How much is it to get in?
      korean: 입장료가 얼마예요?
      notes:
        - phrase: get in
          meaning: 입장하다
          explanation: 입장료라는 단어를 몰라도 이 표현으로 물을 수 있어요.
    - id: s-5415-01
      speaker: Staff
      english: Nothing. The pool is free on Mondays.
      korean: 안 내셔도 돼요. 월요일엔 수영장이 무료예요.
    - id: s-5415-02
      speaker: Visitor
      english: Really? Then see you every Monday!
      korean: 정말요? 그럼 월요일마다 올게요!

- id: d-5416
  level: A1
  topic: Money
  title: Who's on Korean money?
  voices: { Brian: male, Somin: female }
  sentences:
    - id: s-5416-00
      speaker: Brian
      english: Is that Korean money?
      korean: 그거 한국 돈이야?
    - id: s-5416-01
      speaker: Somin
      english: Yes, it's ten thousand won.
      korean: 응, 만 원이야.
      notes:
        - phrase: ten thousand
          meaning: 1만
          explanation: 영어에는 '만' 단위가 없어서 천이 열 개라고 말해요.
    - id: s-5416-02
      speaker: Brian
      english: Ten thousand? You're rich!
      korean: 만? 너 부자구나!
    - id: s-5416-03
      speaker: Somin
      english: Not really. It buys one lunch.
      korean: 그렇지도 않아. 점심 한 끼 값이야.
      notes:
        - phrase: Not really
          meaning: 꼭 그렇진 않아
          explanation: No보다 부드럽게 아니라고 하는 대답이에요.
    - id: s-5416-04
      speaker: Brian
      english: Who's this man?
      korean: 이 사람은 누구야?
    - id: s-5416-05
      speaker: Somin
      english: He's a very famous king.
      korean: 아주 유명한 왕이야.
    - id: s-5416-06
      speaker: Brian
      english: Are all the bills green?
      korean: 지폐가 다 초록색이야?
    - id: s-5416-07
      speaker: Somin
      english: No, each one is a different color.
      korean: 아니, 지폐마다 색이 달라.
      notes:
        - phrase: each one
          meaning: 하나하나
          explanation: 여러 개를 하나씩 가리키는 말이라 동사는 단수형 is를 써요.
    - id: s-5416-08
      speaker: Brian
      english: That's smart. Ours all look the same.
      korean: 그거 좋다. 우리 건 다 똑같아 보여.

- id: d-5417
  level: A1
  topic: Money
  title: A surprise in an old coat
  voices: { Vince: male, Carol: female }
  sentences:
    - id: s-5417-00
      speaker: Vince
      english: Hey, there's fifty dollars in this coat!
      korean: 어, 이 코트에 50달러가 있네!
    - id: s-5417-01
      speaker: Vince
      english: It's my lucky day.
      korean: 오늘 운이 좋은데.
      notes:
        - phrase: my lucky day
          meaning: 운 좋은 날
          explanation: 뜻밖에 좋은 일이 생겼을 때 하는 말이에요.
    - id: s-5417-02
      speaker: Carol
      english: That's my coat, Vince.
      korean: 그거 내 코트야, 빈스.

- id: d-5418
  level: A1
  topic: Money
  title: A big water bill
  voices: { Monica: female, Tariq: male }
  sentences:
    - id: s-5418-00
      speaker: Monica
      english: The water bill is here.
      korean: 수도 요금 고지서 왔어.
      notes:
        - phrase: water bill
          meaning: 수도 요금
          explanation: 우리말로 '물세'라고 해도 세금이 아니라서 tax가 아닌 bill이에요.
    - id: s-5418-01
      speaker: Tariq
      english: Is it bad?
      korean: 많이 나왔어?
    - id: s-5418-02
      speaker: Monica
      english: It's ninety dollars.
      korean: 90달러야.
    - id: s-5418-03
      speaker: Tariq
      english: Why is it so high?
      korean: 왜 그렇게 많이 나왔지?
      notes:
        - phrase: so high
          meaning: 그렇게 많이 나온
          explanation: 요금이 많이 나오면 high, 적게 나오면 low라고 해요.
    - id: s-5418-04
      speaker: Monica
      english: You take very long showers.
      korean: 네가 샤워를 엄청 오래 하잖아.
    - id: s-5418-05
      speaker: Tariq
      english: I sing in there.
      korean: 안에서 노래를 부르거든.
    - id: s-5418-06
      speaker: Monica
      english: How many songs do you sing?
      korean: 몇 곡이나 부르는데?
    - id: s-5418-07
      speaker: Tariq
      english: About nine.
      korean: 아홉 곡쯤.
    - id: s-5418-08
      speaker: Monica
      english: From now on, sing two.
      korean: 이제부터는 두 곡만 불러.
      notes:
        - phrase: From now on
          meaning: 이제부터는
          explanation: 앞으로 계속 지킬 일을 말할 때 끝에 on까지 붙여요.

- id: d-5419
  level: A1
  topic: Money
  title: What's this jar for?
  voices: { Jiwoo: female, Baker: male }
  sentences:
    - id: s-5419-00
      speaker: Jiwoo
      english: Why is there money in this jar?
      korean: 이 병에는 왜 돈이 들어 있어요?
    - id: s-5419-01
      speaker: Baker
      english: It's for tips.
      korean: 팁 넣는 통이에요.
    - id: s-5419-02
      speaker: Jiwoo
      english: Do I have to put some in?
      korean: 저도 꼭 넣어야 하나요?
    - id: s-5419-03
      speaker: Baker
      english: No, it's up to you.
      korean: 아니요, 손님 마음이에요.
      notes:
        - phrase: up to you
          meaning: 원하는 대로 하면 되는
          explanation: 결정을 상대에게 맡길 때 쓰는 말이에요.

- id: d-5420
  level: A1
  topic: Money
  title: I can't remember my PIN
  voices: { Clerk: female, Alan: male }
  sentences:
    - id: s-5420-00
      speaker: Clerk
      english: Please enter your PIN.
      korean: 비밀번호를 눌러 주세요.
      notes:
        - phrase: PIN
          meaning: 카드 비밀번호
          explanation: 숫자로 된 카드 비밀번호는 password가 아니라 PIN이라고 하고 '핀'으로 읽어요.
    - id: s-5420-01
      speaker: Alan
      english: Okay, just a second.
      korean: 네, 잠깐만요.
    - id: s-5420-02
      speaker: Clerk
      english: Sorry, that's not it.
      korean: 죄송하지만 그 번호가 아니네요.
    - id: s-5420-03
      speaker: Alan
      english: Oh, that's the number for my door.
      korean: 아, 그건 우리 집 현관 번호네요.
    - id: s-5420-04
      speaker: Clerk
      english: You can try again.
      korean: 다시 해 보셔도 돼요.
    - id: s-5420-05
      speaker: Alan
      english: I think it's four, two, seven.
      korean: 4, 2, 7이었던 것 같은데.
    - id: s-5420-06
      speaker: Clerk
      english: Sir, don't say it out loud!
      korean: 손님, 소리 내서 말씀하시면 안 돼요!
      notes:
        - phrase: out loud
          meaning: 소리 내어
          explanation: 크게 말한다기보다 남에게 들리게 입 밖으로 낸다는 뜻이에요.
    - id: s-5420-07
      speaker: Alan
      english: Right, sorry. How about now?
      korean: 그렇죠, 죄송해요. 이번엔요?
    - id: s-5420-08
      speaker: Clerk
      english: It works. You're all set.
      korean: 됐어요. 다 끝났습니다.
      notes:
        - phrase: all set
          meaning: 다 된
          explanation: 결제나 절차가 끝나서 이제 가도 된다는 뜻이에요.

- id: d-5421
  level: A1
  topic: Money
  title: Counting the lemonade money
  voices: { Ava: female, Diego: male, Dad: male-2 }
  sentences:
    - id: s-5421-00
      speaker: Ava
      english: That's the last cup of lemonade!
      korean: 레모네이드 마지막 잔까지 팔았다!
    - id: s-5421-01
      speaker: Diego
      english: How much is in the box?
      korean: 상자에 얼마 있어?
    - id: s-5421-02
      speaker: Ava
      english: Twenty-four dollars.
      korean: 24달러.
    - id: s-5421-03
      speaker: Diego
      english: Great, half is mine.
      korean: 좋아, 반은 내 거야.
      notes:
        - phrase: half
          meaning: 절반
          explanation: l은 소리 나지 않아서 '해프'처럼 말해요.
    - id: s-5421-04
      speaker: Dad
      english: Good job, kids.
      korean: 잘했다, 얘들아.
    - id: s-5421-05
      speaker: Dad
      english: But what about the lemons?
      korean: 그런데 레몬은 어떡할 거니?
    - id: s-5421-06
      speaker: Diego
      english: What do you mean?
      korean: 무슨 말씀이세요?
      notes:
        - phrase: What do you mean
          meaning: 무슨 뜻이에요?
          explanation: 말은 들었지만 의도를 모르겠을 때 물어요.
    - id: s-5421-07
      speaker: Dad
      english: Lemons aren't free.
      korean: 레몬은 공짜가 아니야.
    - id: s-5421-08
      speaker: Dad
      english: You owe me eight dollars.
      korean: 아빠한테 8달러 줘야지.
      notes:
        - phrase: owe me
          meaning: 나에게 갚을 돈이 있다
          explanation: owe 뒤에 받을 사람과 금액을 차례로 말해요.
    - id: s-5421-09
      speaker: Ava
      english: That's not fair!
      korean: 그런 게 어디 있어요!
      notes:
        - phrase: not fair
          meaning: 불공평한
          explanation: 억울할 때 아이도 어른도 자주 하는 말이에요.
    - id: s-5421-10
      speaker: Dad
      english: That's business.
      korean: 장사란 그런 거란다.
    - id: s-5421-11
      speaker: Ava
      english: Okay. Are those your cups, Dad?
      korean: 좋아요. 저 컵들 아빠 거죠?
    - id: s-5421-12
      speaker: Dad
      english: Yes, it's a hot day.
      korean: 응, 날이 덥잖니.
    - id: s-5421-13
      speaker: Diego
      english: I see four cups.
      korean: 네 잔이네요.
    - id: s-5421-14
      speaker: Ava
      english: And it's two dollars a cup.
      korean: 그리고 한 잔에 2달러예요.
    - id: s-5421-15
      speaker: Dad
      english: Isn't it free for family?
      korean: 가족은 공짜 아니야?
    - id: s-5421-16
      speaker: Ava
      english: Sorry, Dad. Now we're even.
      korean: 죄송해요, 아빠. 이제 서로 줄 거 없어요.
      notes:
        - phrase: we're even
          meaning: 서로 빚진 게 없다
          explanation: 주고받을 것이 같아져서 셈이 끝났다는 뜻이에요.

- id: d-5422
  level: A1
  topic: Money
  title: Ten dollars to clear the snow
  voices: { Neighbor: female, Cody: male }
  sentences:
    - id: s-5422-00
      speaker: Cody
      english: Hi! Do you need help with the snow?
      korean: 안녕하세요! 눈 치우는 거 도와드릴까요?
    - id: s-5422-01
      speaker: Neighbor
      english: Yes, I do. How much do you charge?
      korean: 그래, 필요하단다. 얼마 받니?
      notes:
        - phrase: charge
          meaning: (요금을) 받다
          explanation: 일이나 서비스의 값으로 얼마를 받는지 물을 때 써요.
    - id: s-5422-02
      speaker: Cody
      english: Is five dollars okay?
      korean: 5달러면 괜찮을까요?
    - id: s-5422-03
      speaker: Neighbor
      english: No, that's too little.
      korean: 아니, 그건 너무 적구나.
      notes:
        - phrase: too little
          meaning: 너무 적은
          explanation: 돈의 양이 적을 때는 few가 아니라 little을 써요.
    - id: s-5422-04
      speaker: Neighbor
      english: It's hard work. Let's say ten.
      korean: 힘든 일이잖니. 10달러로 하자.
      notes:
        - phrase: Let's say
          meaning: ~으로 하자
          explanation: 금액이나 시간을 제안하면서 정할 때 써요.
    - id: s-5422-05
      speaker: Cody
      english: Wow, thank you!
      korean: 와, 고맙습니다!
    - id: s-5422-06
      speaker: Neighbor
      english: Do you want the money now?
      korean: 돈은 지금 줄까?
    - id: s-5422-07
      speaker: Cody
      english: No, pay me after I finish.
      korean: 아니요, 다 하고 나면 주세요.
    - id: s-5422-08
      speaker: Neighbor
      english: Okay. Come in for hot chocolate then.
      korean: 그래. 그때 들어와서 핫초코도 마시렴.

- id: d-5423
  level: A1
  topic: Money
  title: It's the first of the month
  voices: { Nina: female, Pablo: male }
  sentences:
    - id: s-5423-00
      speaker: Nina
      english: What's the date today?
      korean: 오늘 며칠이야?
    - id: s-5423-01
      speaker: Pablo
      english: It's the first. Why?
      korean: 1일이야. 왜?
    - id: s-5423-02
      speaker: Nina
      english: Oh, no. The rent is due today!
      korean: 이런. 오늘 월세 내는 날이잖아!
      notes:
        - phrase: is due
          meaning: 낼 기한이다
          explanation: 요금이나 과제의 마감을 말할 때 due 뒤에 날짜를 붙여요.
    - id: s-5423-03
      speaker: Pablo
      english: Relax. I'm sending it now.
      korean: 걱정 마. 지금 보내고 있어.

- id: d-5424
  level: A1
  topic: Money
  title: A dollar for the singer
  voices: { Theresa: female, Toby: male }
  sentences:
    - id: s-5424-00
      speaker: Toby
      english: Why is his hat on the ground?
      korean: 저 아저씨 모자는 왜 바닥에 있어요?
    - id: s-5424-01
      speaker: Theresa
      english: People put money in it.
      korean: 사람들이 거기에 돈을 넣어 주거든.
    - id: s-5424-02
      speaker: Toby
      english: Is singing his job?
      korean: 노래하는 게 직업이에요?
    - id: s-5424-03
      speaker: Theresa
      english: Yes, that's how he makes money.
      korean: 응, 그렇게 돈을 버는 거야.
      notes:
        - phrase: makes money
          meaning: 돈을 벌다
          explanation: 돈을 만든다는 뜻이 아니에요. 일상에서는 earn보다 많이 써요.
    - id: s-5424-04
      speaker: Toby
      english: Can we give him some?
      korean: 우리도 좀 드려도 돼요?
    - id: s-5424-05
      speaker: Theresa
      english: Sure, here's a dollar.
      korean: 그럼, 여기 1달러.
      notes:
        - phrase: a dollar
          meaning: 1달러
          explanation: 말할 때는 one dollar보다 a dollar라고 하는 경우가 많아요.
    - id: s-5424-06
      speaker: Toby
      english: Come with me. I'm shy.
      korean: 같이 가요. 부끄러워요.
    - id: s-5424-07
      speaker: Theresa
      english: Okay, hold my hand.
      korean: 그래, 손잡자.
    - id: s-5424-08
      speaker: Toby
      english: Look, he's smiling at me!
      korean: 봐요, 저 보고 웃어요!
      notes:
        - phrase: smiling at
          meaning: ~을 보고 웃는
          explanation: smile at은 미소를 보내는 것이고, laugh at은 비웃는다는 뜻이 될 수 있어요.

- id: d-5425
  level: A1
  topic: Money
  title: Five dollars every morning
  voices: { Hazel: female, Stan: male }
  sentences:
    - id: s-5425-00
      speaker: Stan
      english: I never have any money.
      korean: 난 맨날 돈이 없어.
    - id: s-5425-01
      speaker: Hazel
      english: How much is that coffee?
      korean: 그 커피 얼마야?
    - id: s-5425-02
      speaker: Stan
      english: It's only five bucks.
      korean: 겨우 5달러야.
      notes:
        - phrase: bucks
          meaning: 달러
          explanation: 친구 사이에서 dollars 대신 흔히 쓰는 말이에요.
    - id: s-5425-03
      speaker: Hazel
      english: Do you buy one every day?
      korean: 매일 한 잔씩 사?
    - id: s-5425-04
      speaker: Stan
      english: Yes, every morning.
      korean: 응, 아침마다.
    - id: s-5425-05
      speaker: Hazel
      english: That's a hundred and fifty a month.
      korean: 그럼 한 달에 150달러야.
    - id: s-5425-06
      speaker: Stan
      english: No way! That's a lot.
      korean: 말도 안 돼! 엄청 많네.
      notes:
        - phrase: No way
          meaning: 말도 안 돼
          explanation: 놀라서 믿기지 않을 때 써요. 강하게 거절할 때도 쓰고요.
    - id: s-5425-07
      speaker: Hazel
      english: You can make coffee at home.
      korean: 커피는 집에서 내려 마시면 되잖아.
    - id: s-5425-08
      speaker: Stan
      english: You're right. I can start tomorrow.
      korean: 네 말이 맞아. 내일부터 하면 되겠다.

- id: d-5426
  level: A1
  topic: Money
  title: Putting birthday money in the bank
  voices: { Teller: male, Chloe: female }
  sentences:
    - id: s-5426-00
      speaker: Chloe
      english: I want to put this in my account.
      korean: 이 돈을 제 계좌에 넣고 싶어요.
      notes:
        - phrase: account
          meaning: 계좌
          explanation: 은행 계좌와 인터넷 계정에 모두 쓰는 단어예요.
    - id: s-5426-01
      speaker: Teller
      english: Sure. What's your last name?
      korean: 네. 성이 어떻게 되세요?
      notes:
        - phrase: last name
          meaning: 성
          explanation: 영어 이름은 성이 맨 뒤에 와서 이렇게 불러요.
    - id: s-5426-02
      speaker: Chloe
      english: Baker. Here's my card.
      korean: 베이커요. 여기 제 카드예요.
    - id: s-5426-03
      speaker: Teller
      english: Is it one hundred dollars?
      korean: 100달러 맞나요?
    - id: s-5426-04
      speaker: Chloe
      english: Yes, it's my birthday money.
      korean: 네, 생일에 받은 돈이에요.
    - id: s-5426-05
      speaker: Teller
      english: Happy birthday! Please sign here.
      korean: 생일 축하해요! 여기 서명해 주세요.
      notes:
        - phrase: sign here
          meaning: 여기에 서명하다
          explanation: sign은 동사예요. 서명이라는 명사는 signature라고 해요.
    - id: s-5426-06
      speaker: Chloe
      english: Wait, can I keep ten?
      korean: 잠깐만요, 10달러는 빼도 돼요?
    - id: s-5426-07
      speaker: Teller
      english: Of course. It's your money.
      korean: 그럼요. 손님 돈인걸요.
    - id: s-5426-08
      speaker: Chloe
      english: Good. I want some cake.
      korean: 잘됐네요. 케이크가 먹고 싶거든요.

- id: d-5427
  level: A1
  topic: Money
  title: The bank is closed today
  voices: { Igor: male, Neighbor: female }
  sentences:
    - id: s-5427-00
      speaker: Igor
      english: Why is the bank door locked?
      korean: 은행 문이 왜 잠겨 있죠?
    - id: s-5427-01
      speaker: Neighbor
      english: It's closed. Today is a holiday.
      korean: 쉬는 날이에요. 오늘 공휴일이잖아요.
      notes:
        - phrase: holiday
          meaning: 공휴일
          explanation: 미국에서 holiday는 주로 공휴일이고, 개인 휴가는 vacation이에요.
    - id: s-5427-02
      speaker: Igor
      english: But it's my only day off!
      korean: 저는 쉬는 날이 오늘뿐인데요!

- id: d-5428
  level: A1
  topic: Money
  title: A dollar for a tooth
  voices: { Milo: male, Aunt Jo: female }
  sentences:
    - id: s-5428-00
      speaker: Milo
      english: Look, I have a dollar!
      korean: 보세요, 저 1달러 생겼어요!
    - id: s-5428-01
      speaker: Aunt Jo
      english: Nice! Who's it from?
      korean: 좋겠다! 누가 준 거야?
    - id: s-5428-02
      speaker: Milo
      english: It's from the tooth fairy.
      korean: 이빨 요정이 줬어요.
      notes:
        - phrase: tooth fairy
          meaning: 이빨 요정
          explanation: 미국 아이들은 빠진 이를 베개 밑에 두면 요정이 돈으로 바꿔 준다고 믿어요.
    - id: s-5428-03
      speaker: Aunt Jo
      english: Open your mouth. Let me see.
      korean: 입 벌려 봐. 어디 보자.
    - id: s-5428-04
      speaker: Milo
      english: How many teeth do I have?
      korean: 저 이가 몇 개예요?
      notes:
        - phrase: teeth
          meaning: 이(여러 개)
          explanation: tooth의 복수형이에요. s를 붙이지 않고 모음이 바뀌어요.
    - id: s-5428-05
      speaker: Aunt Jo
      english: You have nineteen now.
      korean: 이제 열아홉 개네.
    - id: s-5428-06
      speaker: Milo
      english: That's nineteen more dollars!
      korean: 그럼 19달러 더 받겠네요!
    - id: s-5428-07
      speaker: Aunt Jo
      english: Milo, don't pull them!
      korean: 마일로, 잡아당기지 마!

- id: d-5429
  level: A1
  topic: Money
  title: Forty dollars until Friday
  voices: { Gina: female, Hoon: male }
  sentences:
    - id: s-5429-00
      speaker: Gina
      english: Do you want to eat out tonight?
      korean: 오늘 저녁에 외식할래?
      notes:
        - phrase: eat out
          meaning: 외식하다
          explanation: 야외에서 먹는다는 뜻이 아니라 식당에서 사 먹는다는 뜻이에요.
    - id: s-5429-01
      speaker: Hoon
      english: I can't. I'm broke.
      korean: 안 돼. 나 빈털터리야.
      notes:
        - phrase: broke
          meaning: 돈이 다 떨어진
          explanation: 가난하다는 poor와 달리 지금 당장 돈이 없다는 뜻이에요.
    - id: s-5429-02
      speaker: Hoon
      english: I have forty dollars until Friday.
      korean: 금요일까지 40달러로 버텨야 해.
    - id: s-5429-03
      speaker: Gina
      english: Don't worry. It's my treat.
      korean: 걱정 마. 내가 살게.
      notes:
        - phrase: my treat
          meaning: 내가 사는 것
          explanation: 밥이나 커피를 대접하겠다고 할 때 써요.
    - id: s-5429-04
      speaker: Hoon
      english: No, you always pay.
      korean: 아니야, 맨날 네가 내잖아.
    - id: s-5429-05
      speaker: Gina
      english: Then what's in your kitchen?
      korean: 그럼 너희 집 부엌엔 뭐 있어?
    - id: s-5429-06
      speaker: Hoon
      english: Rice, eggs, and kimchi.
      korean: 밥이랑 달걀이랑 김치.
    - id: s-5429-07
      speaker: Gina
      english: That sounds like dinner to me.
      korean: 그거면 저녁 되겠네.
    - id: s-5429-08
      speaker: Hoon
      english: Okay, come over at seven.
      korean: 좋아, 7시에 와.

- id: d-5430
  level: A1
  topic: Money
  title: The machine doesn't want my dollar
  voices: { Reggie: male, Lucia: female }
  sentences:
    - id: s-5430-00
      speaker: Reggie
      english: This machine doesn't like my dollar.
      korean: 이 자판기가 제 지폐를 안 받네요.
    - id: s-5430-01
      speaker: Lucia
      english: It's too old. Let's trade.
      korean: 너무 낡아서 그래요. 제 거랑 바꿔요.
      notes:
        - phrase: trade
          meaning: 맞바꾸다
          explanation: 무역뿐 아니라 가진 것을 서로 바꿀 때도 써요.
    - id: s-5430-02
      speaker: Reggie
      english: Thanks. Yours goes right in!
      korean: 고마워요. 이건 바로 들어가네요!

- id: d-5431
  level: A1
  topic: Money
  title: Paying with a watch
  voices: { Walt: male, Kira: female }
  sentences:
    - id: s-5431-00
      speaker: Walt
      english: Where's your purse, Kira?
      korean: 키라, 가방은 어디 있니?
    - id: s-5431-01
      speaker: Kira
      english: At home. I don't carry cash.
      korean: 집에요. 저 현금 안 들고 다녀요.
      notes:
        - phrase: carry cash
          meaning: 현금을 갖고 다니다
          explanation: 평소 몸에 지니고 다니는 것에는 carry를 써요.
    - id: s-5431-02
      speaker: Walt
      english: Then how do you pay?
      korean: 그럼 계산은 어떻게 해?
    - id: s-5431-03
      speaker: Kira
      english: I pay with my watch.
      korean: 시계로 결제해요.
      notes:
        - phrase: pay with
          meaning: ~으로 결제하다
          explanation: 결제 수단 앞에 my나 a가 있으면 with를 써요.
    - id: s-5431-04
      speaker: Walt
      english: You give them your watch?
      korean: 시계를 줘 버린다고?
    - id: s-5431-05
      speaker: Kira
      english: No, I just tap it here.
      korean: 아니요, 그냥 여기에 대기만 해요.
      notes:
        - phrase: tap
          meaning: 가볍게 대다
          explanation: 카드나 휴대폰을 단말기에 대서 결제하는 동작이에요.
    - id: s-5431-06
      speaker: Walt
      english: That's it? Is it safe?
      korean: 그게 끝이야? 안전하니?
    - id: s-5431-07
      speaker: Kira
      english: Yes, and it's fast.
      korean: 네, 그리고 빨라요.
    - id: s-5431-08
      speaker: Walt
      english: Show me at the store today.
      korean: 오늘 가게에서 한번 보여 주렴.

- id: d-5432
  level: A1
  topic: Money
  title: Can I pay half now?
  voices: { Mechanic: female, Yong: male }
  sentences:
    - id: s-5432-00
      speaker: Mechanic
      english: Your bike is ready.
      korean: 자전거 다 고쳤어요.
    - id: s-5432-01
      speaker: Yong
      english: Great. What's the total?
      korean: 잘됐네요. 다 해서 얼마예요?
      notes:
        - phrase: the total
          meaning: 총액
          explanation: 여러 비용을 합친 금액이에요. total을 물을 때는 흔히 What으로 시작해요.
    - id: s-5432-02
      speaker: Mechanic
      english: It's sixty dollars.
      korean: 60달러예요.
    - id: s-5432-03
      speaker: Yong
      english: Oh, I don't have that much.
      korean: 아, 그만큼은 없는데요.
      notes:
        - phrase: that much
          meaning: 그만큼 많이
          explanation: 여기서 that은 '저것'이 아니라 방금 들은 정도를 가리켜요.
    - id: s-5432-04
      speaker: Yong
      english: Can I pay half today?
      korean: 오늘은 절반만 내도 될까요?
    - id: s-5432-05
      speaker: Mechanic
      english: When can you bring the other half?
      korean: 나머지 절반은 언제 가져오실 수 있어요?
    - id: s-5432-06
      speaker: Yong
      english: On Monday, after work.
      korean: 월요일 퇴근 후에요.
    - id: s-5432-07
      speaker: Mechanic
      english: That's fine. Write your number here.
      korean: 괜찮아요. 여기 전화번호 적어 주세요.
    - id: s-5432-08
      speaker: Yong
      english: Okay. See you on Monday.
      korean: 네. 월요일에 뵐게요.
