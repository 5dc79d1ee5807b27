- id: d-5500
  level: A2
  topic: Money
  title: My card didn't go through
  voices: { Cashier: male, Paula: female }
  sentences:
    - id: s-5500-00
      speaker: Cashier
      english: I'm sorry, your card didn't go through.
      korean: 죄송한데 카드 승인이 안 났어요.
      notes:
        - phrase: go through
          meaning: (결제가) 승인되다
          explanation: 결제나 송금이 정상 처리됐다는 뜻이에요. 거절됐다고 하는 것보다 부드럽게 들려요.
    - id: s-5500-01
      speaker: Paula
      english: That's strange. It's a brand-new card.
      korean: 이상하네요. 완전히 새 카드인데요.
    - id: s-5500-02
      speaker: Paula
      english: Could you try it one more time?
      korean: 한 번만 더 해 봐 주실래요?
    - id: s-5500-03
      speaker: Cashier
      english: No luck. Did you activate it?
      korean: 안 되네요. 사용 등록은 하셨어요?
      notes:
        - phrase: activate
          meaning: 사용 등록하다
          explanation: 우편으로 받은 새 카드를 전화나 앱으로 쓸 수 있게 만드는 것을 말해요.
    - id: s-5500-04
      speaker: Paula
      english: No, I just took it out of the envelope.
      korean: 아니요, 그냥 봉투에서 꺼내 왔는데요.
    - id: s-5500-05
      speaker: Cashier
      english: You need to call the number on the sticker.
      korean: 스티커에 있는 번호로 전화하셔야 해요.
    - id: s-5500-06
      speaker: Paula
      english: Oh, I thought that was an ad.
      korean: 아, 그거 광고인 줄 알았어요.
    - id: s-5500-07
      speaker: Cashier
      english: Do you have another way to pay?
      korean: 다른 결제 수단은 있으세요?
      notes:
        - phrase: another way to pay
          meaning: 다른 결제 방법
          explanation: way 뒤에 to와 동사를 붙이면 '~할 방법'이 돼요.
    - id: s-5500-08
      speaker: Paula
      english: Yes, I'll use cash and call them later.
      spoken: Yes, I'll yooz cash and call them later.
      korean: 네, 현금으로 내고 전화는 나중에 할게요.

- id: d-5501
  level: A2
  topic: Money
  title: Splitting the cost of gas
  voices: { Drake: male, Yuri: female, Amos: male-2 }
  sentences:
    - id: s-5501-00
      speaker: Yuri
      english: Thanks for driving all weekend, Drake.
      korean: 주말 내내 운전해 줘서 고마워, 드레이크.
    - id: s-5501-01
      speaker: Yuri
      english: How much did you spend on gas?
      korean: 기름값 얼마 들었어?
      notes:
        - phrase: gas
          meaning: 휘발유
          explanation: 미국에서 차에 넣는 기름은 oil이 아니라 gas예요.
    - id: s-5501-02
      speaker: Drake
      english: About sixty dollars, but forget it.
      korean: 60달러쯤인데 신경 쓰지 마.
    - id: s-5501-03
      speaker: Amos
      english: No, let's split it three ways.
      korean: 아니야, 셋이 나눠 내자.
      notes:
        - phrase: split it three ways
          meaning: 셋이 나눠 내다
          explanation: "'더치페이' 대신 split을 써요. ways 앞에 사람 수를 넣어요."
    - id: s-5501-04
      speaker: Yuri
      english: Actually, the driver shouldn't pay anything.
      korean: 아니, 운전한 사람은 안 내야지.
    - id: s-5501-05
      speaker: Amos
      english: Good point. So it's thirty each.
      korean: 맞네. 그럼 30달러씩이다.
    - id: s-5501-06
      speaker: Drake
      english: You guys really don't have to.
      korean: 너희 정말 안 그래도 돼.
      notes:
        - phrase: don't have to
          meaning: 안 그래도 된다
          explanation: 금지가 아니라 그럴 필요가 없다는 뜻이에요. 호의를 사양할 때 자주 써요.
    - id: s-5501-07
      speaker: Yuri
      english: Too late. I already sent it.
      korean: 늦었어. 벌써 보냈어.
    - id: s-5501-08
      speaker: Amos
      english: I'll send mine when I get home.
      korean: 내 몫은 집에 가서 보낼게.

- id: d-5502
  level: A2
  topic: Money
  title: I almost forgot to pay you back
  voices: { Lance: male, Mabel: female }
  sentences:
    - id: s-5502-00
      speaker: Lance
      english: Before I forget, let me pay you back.
      korean: 잊어버리기 전에 돈 갚을게.
      notes:
        - phrase: pay you back
          meaning: 너에게 돈을 갚다
          explanation: 돈을 받을 사람은 pay와 back 사이에 넣어요.
    - id: s-5502-01
      speaker: Mabel
      english: For what? I don't remember lending you anything.
      korean: 무슨 돈? 빌려준 기억이 없는데.
    - id: s-5502-02
      speaker: Lance
      english: You paid for my taxi last month.
      korean: 지난달에 내 택시비 내 줬잖아.
    - id: s-5502-03
      speaker: Mabel
      english: Oh, right. I think it was eighteen dollars.
      korean: 아, 맞다. 18달러였던 것 같아.

- id: d-5503
  level: A2
  topic: Money
  title: Reporting a lost card
  voices: { Agent: female, Junho: male }
  sentences:
    - id: s-5503-00
      speaker: Agent
      english: Card services, this is Amy speaking.
      korean: 카드 상담 센터 에이미입니다.
    - id: s-5503-01
      speaker: Junho
      english: Hi, I think I lost my debit card.
      korean: 안녕하세요, 체크 카드를 잃어버린 것 같아요.
      notes:
        - phrase: debit card
          meaning: 체크 카드
          explanation: 계좌에서 돈이 바로 나가는 카드를 미국에서는 보통 이렇게 불러요.
    - id: s-5503-02
      speaker: Agent
      english: Okay, can I have your date of birth?
      korean: 네, 생년월일을 말씀해 주시겠어요?
      notes:
        - phrase: date of birth
          meaning: 생년월일
          explanation: birthday와 달리 태어난 해까지 포함해요. 미국에서는 월, 일, 연도 순으로 말해요.
    - id: s-5503-03
      speaker: Junho
      english: March third, nineteen ninety-five.
      korean: 1995년 3월 3일이요.
    - id: s-5503-04
      speaker: Agent
      english: When did you last use the card?
      spoken: When did you last yooz the card?
      korean: 카드를 마지막으로 쓰신 게 언제인가요?
    - id: s-5503-05
      speaker: Junho
      english: Last night, at a gas station.
      korean: 어젯밤에 주유소에서요.
    - id: s-5503-06
      speaker: Agent
      english: I see that one. It was thirty dollars.
      korean: 그 건은 확인되네요. 30달러였고요.
    - id: s-5503-07
      speaker: Agent
      english: Did you buy any shoes this morning?
      korean: 오늘 아침에 신발도 사셨나요?
    - id: s-5503-08
      speaker: Junho
      english: Shoes? No, that wasn't me!
      korean: 신발이요? 아니요, 그건 제가 아니에요!
      notes:
        - phrase: that wasn't me
          meaning: 제가 한 게 아니에요
          explanation: 내가 하지 않은 일이라고 밝히는 가장 간단한 말이에요.
    - id: s-5503-09
      speaker: Agent
      english: Then I'll cancel the card right away.
      korean: 그럼 카드를 바로 정지하겠습니다.
      notes:
        - phrase: right away
          meaning: 즉시
          explanation: "'라이러웨이'처럼 이어서 발음해요."
    - id: s-5503-10
      speaker: Junho
      english: Will I get that money back?
      korean: 그 돈은 돌려받을 수 있나요?
      notes:
        - phrase: get that money back
          meaning: 그 돈을 돌려받다
          explanation: get과 back 사이에 되찾을 것을 넣어요.
    - id: s-5503-11
      speaker: Agent
      english: Yes, it usually takes about ten days.
      korean: 네, 보통 열흘쯤 걸립니다.
    - id: s-5503-12
      speaker: Junho
      english: How can I get cash until the new card comes?
      korean: 새 카드가 올 때까지 현금은 어떻게 찾죠?
    - id: s-5503-13
      speaker: Agent
      english: Just visit any branch with your ID.
      korean: 신분증을 가지고 아무 지점이나 방문하시면 됩니다.
      notes:
        - phrase: branch
          meaning: 지점
          explanation: 나뭇가지처럼 본점에서 뻗어 나온 영업점을 말해요.
    - id: s-5503-14
      speaker: Junho
      english: And what if I find the old one?
      korean: 예전 카드를 찾으면 어떻게 해요?
    - id: s-5503-15
      speaker: Agent
      english: It won't work, so please cut it up.
      korean: 사용이 안 되니까 잘라서 버려 주세요.
    - id: s-5503-16
      speaker: Junho
      english: Okay. Please send the new one to my home.
      korean: 알겠습니다. 새 카드는 집으로 보내 주세요.

- id: d-5504
  level: A2
  topic: Money
  title: Four dollars to get my own money
  voices: { Bianca: female, Troy: male }
  sentences:
    - id: s-5504-00
      speaker: Bianca
      english: This ATM charges a four-dollar fee!
      korean: 이 현금 인출기는 수수료가 4달러나 돼!
      notes:
        - phrase: fee
          meaning: 수수료
          explanation: 서비스를 이용하고 내는 돈이에요. 버스나 택시 요금은 fare라고 해요.
    - id: s-5504-01
      speaker: Troy
      english: Your bank is only three blocks from here.
      korean: 네가 쓰는 은행 여기서 세 블록밖에 안 돼.
    - id: s-5504-02
      speaker: Bianca
      english: Then let's walk. I need the exercise anyway.
      korean: 그럼 걸어가자. 어차피 운동도 해야 하니까.

- id: d-5505
  level: A2
  topic: Money
  title: Writing my first check
  voices: { Sena: female, Landlord: male }
  sentences:
    - id: s-5505-00
      speaker: Landlord
      english: Could you pay the rent by check?
      korean: 월세는 수표로 내 주시겠어요?
      notes:
        - phrase: by check
          meaning: 수표로
          explanation: 결제 방식을 말하는 by 뒤에는 관사를 붙이지 않아요.
    - id: s-5505-01
      speaker: Sena
      english: I have checks, but I don't know how to write one.
      korean: 수표책은 있는데 쓸 줄을 몰라요.
    - id: s-5505-02
      speaker: Landlord
      english: First, put today's date at the top.
      korean: 먼저 맨 위에 오늘 날짜를 쓰세요.
    - id: s-5505-03
      speaker: Landlord
      english: Then make it out to Frank Miller.
      korean: 그다음 받는 사람은 프랭크 밀러로 해 주세요.
      notes:
        - phrase: make it out to
          meaning: ~ 앞으로 발행하다
          explanation: 수표에 받는 사람의 이름을 적는다는 뜻이에요.
    - id: s-5505-04
      speaker: Sena
      english: Why are there two places for the amount?
      korean: 금액 쓰는 데가 왜 두 군데예요?
    - id: s-5505-05
      speaker: Landlord
      english: You write it in numbers and in words.
      korean: 숫자로 한 번, 글자로 한 번 쓰는 거예요.
    - id: s-5505-06
      speaker: Sena
      english: This feels like a spelling test.
      korean: 받아쓰기 시험 보는 것 같네요.
    - id: s-5505-07
      speaker: Landlord
      english: You passed, but you forgot to sign it.
      korean: 합격이긴 한데 서명을 빠뜨렸어요.
    - id: s-5505-08
      speaker: Sena
      english: There. When will the money leave my account?
      korean: 했어요. 돈은 언제 계좌에서 빠져나가요?
    - id: s-5505-09
      speaker: Landlord
      english: A day or two after I deposit it.
      korean: 제가 입금하고 하루 이틀 뒤에요.
      notes:
        - phrase: deposit
          meaning: 입금하다
          explanation: 현금이나 수표를 계좌에 넣는다는 뜻이에요. 명사로는 보증금이라는 뜻도 있어요.

- id: d-5506
  level: A2
  topic: Money
  title: Cash for a Korean wedding
  voices: { Logan: male, Dahye: female }
  sentences:
    - id: s-5506-00
      speaker: Logan
      english: I'm going to my first Korean wedding on Saturday.
      korean: 토요일에 처음으로 한국 결혼식에 가.
    - id: s-5506-01
      speaker: Logan
      english: Should I buy them a toaster or something?
      korean: 토스터 같은 걸 사 가야 하나?
      notes:
        - phrase: or something
          meaning: ~ 같은 거
          explanation: 예를 하나 들면서 꼭 그것이 아니어도 된다는 느낌을 줘요.
    - id: s-5506-02
      speaker: Dahye
      english: No, we usually give cash in an envelope.
      korean: 아니, 보통 봉투에 현금을 넣어서 줘.
    - id: s-5506-03
      speaker: Logan
      english: That's easy. How much should I give?
      korean: 간단하네. 얼마나 내야 돼?
    - id: s-5506-04
      speaker: Dahye
      english: It depends. How close are you?
      korean: 경우에 따라 달라. 얼마나 친한데?
      notes:
        - phrase: close
          meaning: 친한
          explanation: 사이가 가깝다는 형용사일 때는 끝소리가 '즈'가 아니라 '스'예요.
    - id: s-5506-05
      speaker: Logan
      english: We eat lunch together almost every day.
      korean: 거의 매일 점심을 같이 먹어.
    - id: s-5506-06
      speaker: Dahye
      english: Then give at least a hundred thousand won.
      korean: 그럼 적어도 10만 원은 내.
      notes:
        - phrase: at least
          meaning: 적어도
          explanation: 최소 금액이나 수량 앞에 붙여요. 반대는 at most예요.
    - id: s-5506-07
      speaker: Logan
      english: Do I hand it to the bride?
      korean: 신부한테 직접 건네면 돼?
    - id: s-5506-08
      speaker: Dahye
      english: Please don't. There's a desk by the door.
      korean: 제발 그러지 마. 입구에 접수대가 있어.
    - id: s-5506-09
      speaker: Dahye
      english: They'll give you a meal ticket there.
      korean: 거기서 식권을 줄 거야.

- id: d-5507
  level: A2
  topic: Money
  title: How much do we tip the movers?
  voices: { Esther: female, Noel: male }
  sentences:
    - id: s-5507-00
      speaker: Esther
      english: The movers are almost finished.
      korean: 이삿짐센터 분들 거의 끝나 가.
    - id: s-5507-01
      speaker: Esther
      english: Are we supposed to tip them?
      korean: 팁을 드려야 하는 건가?
      notes:
        - phrase: tip them
          meaning: 그들에게 팁을 주다
          explanation: tip은 동사로도 써서 뒤에 사람을 바로 붙여요.
    - id: s-5507-02
      speaker: Noel
      english: I think so. They carried a piano upstairs.
      korean: 그래야 할 것 같아. 피아노를 위층까지 옮기셨잖아.
    - id: s-5507-03
      speaker: Esther
      english: Is twenty dollars per person enough?
      korean: 한 분에 20달러면 될까?
    - id: s-5507-04
      speaker: Noel
      english: It's really hot today. Let's make it thirty.
      korean: 오늘 진짜 덥잖아. 30달러로 하자.
      notes:
        - phrase: make it thirty
          meaning: 30으로 하다
          explanation: 앞서 말한 숫자를 바꿔 정할 때 make it 뒤에 새 숫자를 넣어요.
    - id: s-5507-05
      speaker: Esther
      english: Do you have any cash on you?
      korean: 지금 현금 가진 거 있어?
      notes:
        - phrase: on you
          meaning: 지금 몸에 지닌
          explanation: 집이나 은행이 아니라 당장 수중에 있는지 물을 때 붙여요.
    - id: s-5507-06
      speaker: Noel
      english: No, I put it somewhere safe.
      korean: 아니, 안전한 데 넣어 뒀어.
    - id: s-5507-07
      speaker: Esther
      english: Please don't say it's in a box.
      korean: 제발 상자 안이라고는 하지 마.
    - id: s-5507-08
      speaker: Noel
      english: It's in one of the brown ones.
      korean: 갈색 상자 중 하나에 있어.

- id: d-5508
  level: A2
  topic: Money
  title: Sending money to my parents
  voices: { Teller: male, Yerin: female }
  sentences:
    - id: s-5508-00
      speaker: Yerin
      english: I'd like to send some money to Korea.
      korean: 한국으로 송금하고 싶은데요.
    - id: s-5508-01
      speaker: Teller
      english: Sure. How much would you like to send?
      korean: 네. 얼마를 보내시겠어요?
    - id: s-5508-02
      speaker: Yerin
      english: Five hundred dollars, to my mother's account.
      korean: 500달러요, 어머니 계좌로요.
    - id: s-5508-03
      speaker: Teller
      english: Please fill out this form first.
      korean: 먼저 이 양식을 작성해 주세요.
      notes:
        - phrase: fill out
          meaning: 작성하다
          explanation: 서류의 빈칸을 채울 때는 write보다 fill out을 써요.
    - id: s-5508-04
      speaker: Yerin
      english: What do I write in this box?
      korean: 이 칸에는 뭘 쓰나요?
    - id: s-5508-05
      speaker: Teller
      english: That's for her bank's international code.
      korean: 어머님 은행의 국제 코드를 쓰는 칸이에요.
    - id: s-5508-06
      speaker: Yerin
      english: I'm afraid I don't know it.
      korean: 그건 모르는데요.
      notes:
        - phrase: I'm afraid
          meaning: 아쉽지만
          explanation: 무섭다는 뜻이 아니라 반갑지 않은 말을 공손하게 꺼내는 표현이에요.
    - id: s-5508-07
      speaker: Teller
      english: That's okay. I can find it for you.
      korean: 괜찮아요. 제가 찾아 드릴게요.
    - id: s-5508-08
      speaker: Yerin
      english: Is there a fee for this?
      korean: 수수료가 있나요?
    - id: s-5508-09
      speaker: Teller
      english: Yes, a wire transfer costs forty dollars.
      korean: 네, 전신 송금은 40달러예요.
      notes:
        - phrase: wire transfer
          meaning: 전신 송금
          explanation: 은행 사이에 돈을 직접 보내는 방식으로, 해외 송금에 흔히 써요.
    - id: s-5508-10
      speaker: Yerin
      english: That's more than I expected.
      korean: 생각보다 비싸네요.
      notes:
        - phrase: more than I expected
          meaning: 예상보다 많은
          explanation: 값이 비싸다는 말을 돌려서 할 때 좋아요.
    - id: s-5508-11
      speaker: Teller
      english: It's cheaper if you use our app next time.
      korean: 다음에 저희 앱으로 하시면 더 저렴해요.
    - id: s-5508-12
      speaker: Yerin
      english: Will it get there by Friday?
      korean: 금요일까지는 들어갈까요?
      notes:
        - phrase: by Friday
          meaning: 금요일까지
          explanation: 기한에는 by를, 그때까지 계속되는 일에는 until을 써요.
    - id: s-5508-13
      speaker: Teller
      english: It should. Is Friday a special day?
      korean: 그럴 거예요. 금요일이 특별한 날인가요?
    - id: s-5508-14
      speaker: Yerin
      english: No, but this is from my first paycheck.
      korean: 아니요, 그런데 제 첫 월급으로 보내는 거라서요.
      notes:
        - phrase: paycheck
          meaning: 급여
          explanation: 원래 급여 수표라는 뜻이지만 계좌로 받아도 이렇게 불러요.
    - id: s-5508-15
      speaker: Yerin
      english: I can't keep it a secret much longer.
      korean: 더는 비밀로 못 하겠어요.
    - id: s-5508-16
      speaker: Teller
      english: She's going to be very proud of you.
      korean: 어머님이 정말 뿌듯해하시겠어요.

- id: d-5509
  level: A2
  topic: Money
  title: Can you break a hundred?
  voices: { Ahmed: male, Clerk: female }
  sentences:
    - id: s-5509-00
      speaker: Ahmed
      english: Excuse me, can you break a hundred?
      korean: 실례지만 100달러짜리 좀 잔돈으로 바꿔 주실 수 있어요?
      notes:
        - phrase: break a hundred
          meaning: 100달러 지폐를 헐다
          explanation: 큰 지폐를 작은 돈으로 바꿀 때 break를 써요.
    - id: s-5509-01
      speaker: Clerk
      english: Sorry, we just opened, so I don't have enough change.
      korean: 죄송해요, 방금 문을 열어서 잔돈이 모자라요.

- id: d-5510
  level: A2
  topic: Money
  title: The puppy ate my twenty
  voices: { Teller: female, Brent: male }
  sentences:
    - id: s-5510-00
      speaker: Brent
      english: I have a strange question for you.
      korean: 좀 이상한 질문이 있는데요.
    - id: s-5510-01
      speaker: Brent
      english: Is this twenty-dollar bill still good?
      korean: 이 20달러 지폐 아직 쓸 수 있나요?
      notes:
        - phrase: twenty-dollar bill
          meaning: 20달러짜리 지폐
          explanation: 금액이 명사를 꾸밀 때는 dollar에 s를 붙이지 않아요.
    - id: s-5510-02
      speaker: Teller
      english: Oh my. What happened to it?
      korean: 어머나. 어쩌다 이렇게 됐어요?
    - id: s-5510-03
      speaker: Brent
      english: My puppy found it before I did.
      korean: 저희 강아지가 저보다 먼저 발견했어요.
    - id: s-5510-04
      speaker: Teller
      english: Well, you have more than half of it.
      korean: 음, 절반 넘게 남아 있네요.
      notes:
        - phrase: more than half
          meaning: 절반 넘게
          explanation: 딱 절반은 포함하지 않아요. 절반 이상은 at least half라고 해요.
    - id: s-5510-05
      speaker: Teller
      english: So I can give you a new one.
      korean: 그러니 새것으로 바꿔 드릴 수 있어요.
    - id: s-5510-06
      speaker: Brent
      english: What a relief! Do you need the other piece?
      korean: 다행이네요! 나머지 조각도 필요하세요?
      notes:
        - phrase: What a relief
          meaning: 정말 다행이다
          explanation: 걱정하던 일이 잘 풀려서 마음이 놓일 때 해요.
    - id: s-5510-07
      speaker: Teller
      english: Where is it now?
      korean: 지금 어디 있는데요?
    - id: s-5510-08
      speaker: Brent
      english: It's still inside the puppy.
      korean: 아직 강아지 배 속에요.
    - id: s-5510-09
      speaker: Teller
      english: Then no, he can keep it.
      korean: 그럼 됐어요, 강아지 가지라고 하세요.

- id: d-5511
  level: A2
  topic: Money
  title: Why is my phone bill so high?
  voices: { Agent: male, Marisol: female }
  sentences:
    - id: s-5511-00
      speaker: Marisol
      english: I have a question about my phone bill.
      korean: 휴대폰 요금 때문에 문의드려요.
    - id: s-5511-01
      speaker: Marisol
      english: It went up by twenty dollars this month.
      korean: 이번 달에 20달러가 올랐어요.
      notes:
        - phrase: went up by
          meaning: ~만큼 올랐다
          explanation: 오른 폭은 by, 오른 뒤의 금액은 to로 말해요.
    - id: s-5511-02
      speaker: Agent
      english: Your first-year discount ended in May.
      korean: 첫해 할인이 5월에 끝났습니다.
    - id: s-5511-03
      speaker: Marisol
      english: Nobody told me it would end.
      korean: 끝난다는 얘기는 못 들었는데요.
    - id: s-5511-04
      speaker: Marisol
      english: I can't afford seventy dollars a month.
      korean: 한 달에 70달러는 감당이 안 돼요.
      notes:
        - phrase: can't afford
          meaning: ~을 낼 형편이 안 되다
          explanation: afford 뒤에는 금액도 오고 물건도 와요.
    - id: s-5511-05
      speaker: Agent
      english: I'm sorry, but that's the regular price.
      korean: 죄송하지만 그게 정상 요금입니다.
    - id: s-5511-06
      speaker: Marisol
      english: Then I'll have to switch to another company.
      korean: 그럼 다른 회사로 옮길 수밖에 없겠네요.
      notes:
        - phrase: switch to
          meaning: ~으로 갈아타다
          explanation: 통신사, 은행, 요금제를 바꿀 때 잘 어울리는 표현이에요.
    - id: s-5511-07
      speaker: Agent
      english: One moment. I just found a new discount.
      korean: 잠시만요. 방금 새 할인을 찾았습니다.
    - id: s-5511-08
      speaker: Marisol
      english: That was fast. Tell me about it, please.
      korean: 빠르시네요. 어떤 건지 설명해 주세요.

- id: d-5512
  level: A2
  topic: Money
  title: What do you charge for babysitting?
  voices: { Mr. Cho: male, Kayla: female }
  sentences:
    - id: s-5512-00
      speaker: Mr. Cho
      english: Before Saturday, we should talk about your pay.
      korean: 토요일 전에 보수 얘기를 해야겠네요.
    - id: s-5512-01
      speaker: Kayla
      english: I usually get fifteen dollars an hour.
      korean: 보통 시간당 15달러 받아요.
      notes:
        - phrase: an hour
          meaning: 시간당
          explanation: hour의 h는 소리가 없어서 a가 아니라 an을 써요.
    - id: s-5512-02
      speaker: Kayla
      english: But that's for one child.
      korean: 그런데 그건 아이 한 명일 때예요.
    - id: s-5512-03
      speaker: Mr. Cho
      english: And how much for twins?
      korean: 쌍둥이는 얼마예요?
    - id: s-5512-04
      speaker: Kayla
      english: Would twenty be okay with you?
      korean: 20달러면 괜찮으실까요?
    - id: s-5512-05
      speaker: Mr. Cho
      english: That sounds fair. They have a lot of energy.
      korean: 적당한 것 같네요. 애들이 기운이 넘치거든요.
      notes:
        - phrase: sounds fair
          meaning: 적당한 것 같다
          explanation: 상대가 내놓은 가격이나 조건을 받아들일 때 써요.
    - id: s-5512-06
      speaker: Kayla
      english: It's five dollars more after midnight.
      korean: 자정이 넘으면 5달러씩 더 받아요.
    - id: s-5512-07
      speaker: Mr. Cho
      english: Don't worry, we can't stay awake that late.
      korean: 걱정 마요, 우리는 그 시간까지 깨어 있지도 못해요.
    - id: s-5512-08
      speaker: Mr. Cho
      english: Do you want to be paid in cash?
      korean: 현금으로 드리면 될까요?
      notes:
        - phrase: in cash
          meaning: 현금으로
          explanation: 카드는 by card지만 현금은 보통 in cash라고 해요.
    - id: s-5512-09
      speaker: Kayla
      english: Yes, that's the easiest for me.
      korean: 네, 저는 그게 제일 편해요.

- id: d-5513
  level: A2
  topic: Money
  title: Saving up for Hawaii
  voices: { Tessa: female, Mario: male }
  sentences:
    - id: s-5513-00
      speaker: Tessa
      english: I really want to go to Hawaii next winter.
      korean: 내년 겨울엔 정말 하와이에 가고 싶어.
    - id: s-5513-01
      speaker: Mario
      english: Me too, but how much will it cost?
      korean: 나도, 근데 얼마나 들까?
    - id: s-5513-02
      speaker: Tessa
      english: About three thousand dollars for both of us.
      korean: 우리 둘이 3천 달러쯤.
    - id: s-5513-03
      speaker: Mario
      english: Does that include the hotel?
      korean: 호텔도 포함해서?
      notes:
        - phrase: include
          meaning: 포함하다
          explanation: 가격에 무엇이 들어 있는지 확인할 때 꼭 필요한 동사예요.
    - id: s-5513-04
      speaker: Tessa
      english: Yes, but not a hotel near the beach.
      korean: 응, 근데 바닷가 근처 호텔은 아니야.
    - id: s-5513-05
      speaker: Mario
      english: We only have six hundred right now.
      korean: 지금 600달러밖에 없잖아.
    - id: s-5513-06
      speaker: Tessa
      english: We have twelve months to save up.
      korean: 모을 시간이 열두 달 있어.
      notes:
        - phrase: save up
          meaning: 돈을 차곡차곡 모으다
          explanation: up을 붙이면 목표 금액까지 모아 간다는 느낌이 살아요.
    - id: s-5513-07
      speaker: Mario
      english: So we need two hundred a month.
      korean: 그럼 한 달에 200달러씩이네.
    - id: s-5513-08
      speaker: Tessa
      english: Right. What can we cut back on?
      korean: 맞아. 뭘 줄일 수 있을까?
      notes:
        - phrase: cut back on
          meaning: ~을 줄이다
          explanation: 아예 끊지는 않고 지출이나 양을 줄일 때 써요.
    - id: s-5513-09
      speaker: Mario
      english: You could stop getting your nails done.
      korean: 네가 네일 받는 걸 그만두면 되지.
    - id: s-5513-10
      speaker: Tessa
      english: And you could stop buying video games.
      korean: 너는 게임 사는 걸 그만두면 되고.
    - id: s-5513-11
      speaker: Mario
      english: Let's think of something else.
      korean: 다른 걸 생각해 보자.
    - id: s-5513-12
      speaker: Tessa
      english: We order takeout three times a week.
      korean: 우리 일주일에 세 번 음식을 시켜 먹잖아.
      notes:
        - phrase: takeout
          meaning: 포장 음식
          explanation: 식당 음식을 집에서 먹는 것을 말하고, 관사 없이 써요.
    - id: s-5513-13
      speaker: Mario
      english: That's true. It really adds up.
      korean: 그러네. 그게 모이면 꽤 커.
      notes:
        - phrase: adds up
          meaning: 쌓여서 커지다
          explanation: 작은 지출이 모여 큰돈이 된다는 뜻이에요.
    - id: s-5513-14
      speaker: Tessa
      english: If we cook at home, we'll have enough.
      korean: 집에서 해 먹으면 충분히 모일 거야.
    - id: s-5513-15
      speaker: Mario
      english: Okay, let's start tomorrow.
      korean: 좋아, 내일부터 하자.
    - id: s-5513-16
      speaker: Tessa
      english: Great. I'll open a new account for the trip.
      korean: 좋아. 여행용 계좌를 새로 만들게.

- id: d-5514
  level: A2
  topic: Money
  title: Ten years of coins
  voices: { Teller: male, Dolores: female }
  sentences:
    - id: s-5514-00
      speaker: Dolores
      english: Can I change all these coins into bills?
      korean: 이 동전들 전부 지폐로 바꿀 수 있나요?
      notes:
        - phrase: into bills
          meaning: 지폐로
          explanation: change A into B는 A를 B 형태로 바꾼다는 뜻이에요.
    - id: s-5514-01
      speaker: Teller
      english: Sure. The machine says it's eighty-six dollars.
      korean: 그럼요. 기계로 세어 보니 86달러네요.
    - id: s-5514-02
      speaker: Dolores
      english: That's all? It took me ten years!
      korean: 그것밖에 안 돼요? 10년이나 모았는데요!
    - id: s-5514-03
      speaker: Teller
      english: There's also a key and one gold earring.
      korean: 열쇠 하나랑 금귀걸이 한 짝도 나왔어요.
    - id: s-5514-04
      speaker: Dolores
      english: Oh, I looked everywhere for that!
      korean: 어머, 그거 찾으려고 안 뒤진 데가 없는데!

- id: d-5515
  level: A2
  topic: Money
  title: The ATM kept my card
  voices: { Guard: female, Felipe: male }
  sentences:
    - id: s-5515-00
      speaker: Felipe
      english: Excuse me, the ATM just ate my card.
      korean: 저기요, 현금 인출기가 제 카드를 먹었어요.
      notes:
        - phrase: ate my card
          meaning: 카드를 먹어 버렸다
          explanation: 기계가 카드나 돈을 안 돌려줄 때 영어로도 먹었다고 해요.
    - id: s-5515-01
      speaker: Guard
      english: Did you get your cash?
      korean: 현금은 받으셨어요?
    - id: s-5515-02
      speaker: Felipe
      english: Yes, and then I answered a phone call.
      korean: 네, 그러고 나서 전화를 받았거든요.
    - id: s-5515-03
      speaker: Guard
      english: It takes the card back after thirty seconds.
      korean: 30초가 지나면 카드가 도로 들어가요.
    - id: s-5515-04
      speaker: Felipe
      english: Can you open it and get it out?
      korean: 열어서 꺼내 주실 수 있나요?
    - id: s-5515-05
      speaker: Guard
      english: Only the manager can, and she went home.
      korean: 지점장님만 열 수 있는데 퇴근하셨어요.
    - id: s-5515-06
      speaker: Guard
      english: Come back first thing tomorrow with your ID.
      korean: 내일 아침 일찍 신분증 가지고 다시 오세요.
      notes:
        - phrase: first thing tomorrow
          meaning: 내일 아침 제일 먼저
          explanation: 앞에 전치사 없이 그대로 시간 표현으로 써요.
    - id: s-5515-07
      speaker: Felipe
      english: Will it be safe in there all night?
      korean: 밤새 그 안에 둬도 안전할까요?
    - id: s-5515-08
      speaker: Guard
      english: It's the safest place in town.
      korean: 이 동네에서 제일 안전한 곳이에요.
      notes:
        - phrase: in town
          meaning: 이 동네에서
          explanation: 지금 있는 동네나 도시를 말할 때는 the 없이 써요.

- id: d-5516
  level: A2
  topic: Money
  title: Afraid to check my balance
  voices: { Wanda: female, Elliot: male }
  sentences:
    - id: s-5516-00
      speaker: Wanda
      english: I'm scared to check my balance after that trip.
      korean: 여행 다녀오고 나니까 잔액 확인하기가 무서워.
      notes:
        - phrase: balance
          meaning: 잔액
          explanation: 은행 이야기에서는 균형이 아니라 계좌에 남은 돈이에요.
    - id: s-5516-01
      speaker: Elliot
      english: Give me your phone. I'll check for you.
      korean: 휴대폰 줘 봐. 내가 대신 봐 줄게.
    - id: s-5516-02
      speaker: Wanda
      english: Well? How bad is it?
      korean: 어때? 얼마나 심각해?
    - id: s-5516-03
      speaker: Elliot
      english: Let's just say dinner is on me tonight.
      korean: 그냥 오늘 저녁은 내가 산다고만 해 둘게.
      notes:
        - phrase: on me
          meaning: 내가 내는
          explanation: 계산을 내가 맡겠다는 뜻이에요. 가게에서 공짜로 주면 on the house예요.

- id: d-5517
  level: A2
  topic: Money
  title: Where did my New Year's money go?
  voices: { Siwoo: male, Mom: female }
  sentences:
    - id: s-5517-00
      speaker: Siwoo
      english: Mom, where's all my New Year's money?
      korean: 엄마, 제 세뱃돈 다 어디 있어요?
    - id: s-5517-01
      speaker: Siwoo
      english: You took it every year when I was little.
      korean: 어릴 때 해마다 가져가셨잖아요.
      notes:
        - phrase: when I was little
          meaning: 내가 어렸을 때
          explanation: 어린 시절을 말할 때 young만큼 little도 자주 써요.
    - id: s-5517-02
      speaker: Mom
      english: I said I would keep it for you.
      korean: 엄마가 맡아 준다고 했잖아.
    - id: s-5517-03
      speaker: Siwoo
      english: All moms say that, and then they spend it.
      korean: 엄마들은 다 그렇게 말하고 써 버리잖아요.
    - id: s-5517-04
      speaker: Mom
      english: Open the top drawer of my desk.
      korean: 엄마 책상 맨 위 서랍 열어 봐.
    - id: s-5517-05
      speaker: Siwoo
      english: Is this a savings account in my name?
      korean: 이거 제 이름으로 된 저축 통장이에요?
      notes:
        - phrase: in my name
          meaning: 내 명의로 된
          explanation: 계좌나 집의 소유자가 누구인지 말할 때 써요.
    - id: s-5517-06
      speaker: Mom
      english: It's all there, with fifteen years of interest.
      korean: 15년 치 이자까지 다 들어 있어.
      notes:
        - phrase: interest
          meaning: 이자
          explanation: 관심이라는 뜻과 철자가 같아요. 이자일 때는 셀 수 없어요.
    - id: s-5517-07
      speaker: Siwoo
      english: Wow, I'm sorry. Can I have it now?
      korean: 와, 죄송해요. 지금 가져도 돼요?
    - id: s-5517-08
      speaker: Mom
      english: No, I'll keep it for you.
      korean: 아니, 엄마가 맡아 줄게.

- id: d-5518
  level: A2
  topic: Money
  title: A thirty-dollar late fee
  voices: { Agent: female, Darnell: male }
  sentences:
    - id: s-5518-00
      speaker: Darnell
      english: There's a thirty-dollar late fee on my card.
      korean: 제 카드에 연체료 30달러가 붙었어요.
      notes:
        - phrase: late fee
          meaning: 연체료
          explanation: 기한을 넘겨서 내는 돈이에요. 도서관이나 월세에도 써요.
    - id: s-5518-01
      speaker: Agent
      english: Yes, we got your payment on the sixteenth.
      korean: 네, 대금이 16일에 들어왔습니다.
    - id: s-5518-02
      speaker: Agent
      english: The due date was the fifteenth.
      korean: 납부일은 15일이었고요.
    - id: s-5518-03
      speaker: Darnell
      english: I know. I was sick in bed that week.
      korean: 알아요. 그 주에 아파서 누워 있었어요.
    - id: s-5518-04
      speaker: Darnell
      english: Could you remove it just this once?
      korean: 이번 한 번만 빼 주실 수 없을까요?
      notes:
        - phrase: just this once
          meaning: 이번 한 번만
          explanation: 예외를 부탁하거나 허락할 때 붙이는 말이에요.
    - id: s-5518-05
      speaker: Agent
      english: Well, you always paid on time before.
      korean: 음, 전에는 늘 제때 내셨네요.
      notes:
        - phrase: on time
          meaning: 제때에
          explanation: 정해진 시각이나 기한을 지켰다는 뜻이에요.
    - id: s-5518-06
      speaker: Agent
      english: Okay, I took it off your bill.
      korean: 네, 청구서에서 빼 드렸습니다.
    - id: s-5518-07
      speaker: Darnell
      english: Really? That was easier than I thought.
      korean: 정말요? 생각보다 쉽네요.
    - id: s-5518-08
      speaker: Agent
      english: Most people just never ask.
      korean: 대부분은 아예 물어보지를 않으세요.

- id: d-5519
  level: A2
  topic: Money
  title: An expensive five minutes
  voices: { Joanne: female, Cliff: male }
  sentences:
    - id: s-5519-00
      speaker: Joanne
      english: What's that paper on our car window?
      korean: 우리 차 유리에 붙은 저 종이 뭐야?
    - id: s-5519-01
      speaker: Cliff
      english: It's a parking ticket. The fine is fifty dollars.
      korean: 주차 위반 딱지야. 과태료가 50달러네.
      notes:
        - phrase: fine
          meaning: 벌금, 과태료
          explanation: 괜찮다는 fine과 철자와 발음이 같지만 명사로는 벌금이에요.
    - id: s-5519-02
      speaker: Joanne
      english: Didn't you put money in the meter?
      korean: 주차 요금기에 돈 안 넣었어?
    - id: s-5519-03
      speaker: Cliff
      english: No, I was trying to save a dollar.
      korean: 응, 1달러 아끼려고 그랬지.

- id: d-5520
  level: A2
  topic: Money
  title: Walking for the animal shelter
  voices: { Piper: female, Mr. Diaz: male }
  sentences:
    - id: s-5520-00
      speaker: Piper
      english: Hi, I'm raising money for the animal shelter.
      korean: 안녕하세요, 동물 보호소를 위해 모금하고 있어요.
      notes:
        - phrase: raising money
          meaning: 모금하는
          explanation: 여기서 raise는 올린다는 뜻이 아니라 여러 사람에게서 모은다는 뜻이에요.
    - id: s-5520-01
      speaker: Mr. Diaz
      english: What will they do with the money?
      korean: 그 돈은 어디에 쓰이니?
    - id: s-5520-02
      speaker: Piper
      english: They need a new roof before winter.
      korean: 겨울이 오기 전에 지붕을 새로 해야 한대요.
    - id: s-5520-03
      speaker: Piper
      english: Would you like to make a donation?
      korean: 기부해 주시겠어요?
      notes:
        - phrase: make a donation
          meaning: 기부하다
          explanation: donation에는 do가 아니라 make를 써요.
    - id: s-5520-04
      speaker: Mr. Diaz
      english: How much do people usually give?
      korean: 보통 얼마씩 내니?
    - id: s-5520-05
      speaker: Piper
      english: Five or ten dollars, but every little bit helps.
      korean: 5달러나 10달러요. 그런데 적은 돈도 다 도움이 돼요.
      notes:
        - phrase: every little bit helps
          meaning: 적은 것도 도움이 된다
          explanation: 금액이 작아도 괜찮다고 부담을 덜어 주는 말이에요.
    - id: s-5520-06
      speaker: Mr. Diaz
      english: What did Mr. Lee next door give?
      korean: 옆집 이 씨 아저씨는 얼마 냈니?
    - id: s-5520-07
      speaker: Piper
      english: He gave twenty dollars.
      korean: 20달러 내셨어요.
    - id: s-5520-08
      speaker: Mr. Diaz
      english: Then here's twenty-five, and please tell him.
      korean: 그럼 여기 25달러다. 그 아저씨한테 꼭 말해 주렴.

- id: d-5521
  level: A2
  topic: Money
  title: Someone found my wallet
  voices: { Officer: male-2, Helen: female, Mason: male }
  sentences:
    - id: s-5521-00
      speaker: Officer
      english: Ms. Grant? This man turned in your wallet.
      korean: 그랜트 씨? 이분이 지갑을 주워서 가져오셨어요.
      notes:
        - phrase: turned in
          meaning: (주운 물건을) 갖다 냈다
          explanation: 분실물을 경찰에 맡기거나 과제를 제출할 때 써요.
    - id: s-5521-01
      speaker: Helen
      english: Oh, thank you! Where did you find it?
      korean: 어머, 고맙습니다! 어디서 찾으셨어요?
    - id: s-5521-02
      speaker: Mason
      english: It was under a bench in the park.
      korean: 공원 벤치 밑에 있었어요.
    - id: s-5521-03
      speaker: Officer
      english: Please check if anything is missing.
      korean: 없어진 게 있는지 확인해 보세요.
      notes:
        - phrase: missing
          meaning: 없어진
          explanation: 있어야 할 것이 제자리에 없을 때 쓰는 형용사예요.
    - id: s-5521-04
      speaker: Helen
      english: It's all here, even the rent money.
      korean: 다 있어요, 월세 낼 돈까지요.
    - id: s-5521-05
      speaker: Helen
      english: Please take fifty dollars as a reward.
      korean: 사례로 50달러 받아 주세요.
      notes:
        - phrase: as a reward
          meaning: 사례로
          explanation: reward는 물건을 찾아 주거나 좋은 일을 한 데 대한 보답이에요.
    - id: s-5521-06
      speaker: Mason
      english: No, I couldn't. Anyone would do the same.
      korean: 아니에요, 못 받아요. 누구라도 그랬을 거예요.
    - id: s-5521-07
      speaker: Officer
      english: Sadly, that's not true, sir.
      korean: 안타깝게도 그렇지는 않습니다, 선생님.
    - id: s-5521-08
      speaker: Helen
      english: Then come to my bakery for a free cake.
      korean: 그럼 저희 빵집에 오셔서 케이크라도 받아 가세요.
    - id: s-5521-09
      speaker: Mason
      english: Well, I can't say no to cake.
      korean: 음, 케이크는 거절 못 하겠네요.

- id: d-5522
  level: A2
  topic: Money
  title: The dollar went up again
  voices: { Eunsu: female, Grant: male }
  sentences:
    - id: s-5522-00
      speaker: Eunsu
      english: What's the exchange rate today?
      korean: 오늘 환율이 어떻게 돼?
      notes:
        - phrase: exchange rate
          meaning: 환율
          explanation: 환전 이야기 중에는 the rate라고만 해도 통해요.
    - id: s-5522-01
      speaker: Grant
      english: The dollar is even higher than yesterday.
      korean: 달러가 어제보다도 더 올랐어.
    - id: s-5522-02
      speaker: Eunsu
      english: I waited all week for it to go down!
      korean: 내려가기를 일주일 내내 기다렸는데!
    - id: s-5522-03
      speaker: Grant
      english: Well, your flight is tomorrow, so stop waiting.
      korean: 뭐, 비행기가 내일이니까 그만 기다려.

- id: d-5523
  level: A2
  topic: Money
  title: Setting up automatic payments
  voices: { Roy: male, Denise: female }
  sentences:
    - id: s-5523-00
      speaker: Roy
      english: I forgot to pay the gas bill again.
      korean: 가스 요금 내는 걸 또 깜빡했구나.
    - id: s-5523-01
      speaker: Denise
      english: Dad, why don't you set up automatic payments?
      korean: 아빠, 자동 이체를 걸어 두시는 게 어때요?
      notes:
        - phrase: automatic payments
          meaning: 자동 이체
          explanation: 줄여서 autopay라고도 해요. 신청한다는 동사는 set up을 써요.
    - id: s-5523-02
      speaker: Roy
      english: I don't want anyone touching my money.
      korean: 누가 내 돈에 손대는 게 싫다.
    - id: s-5523-03
      speaker: Denise
      english: They only take the amount on the bill.
      korean: 고지서에 나온 금액만 빼 가요.
    - id: s-5523-04
      speaker: Roy
      english: What if they make a mistake?
      korean: 그쪽에서 실수하면 어쩌고?
    - id: s-5523-05
      speaker: Denise
      english: You'll get a text a few days before.
      korean: 며칠 전에 문자가 올 거예요.
      notes:
        - phrase: a text
          meaning: 문자 메시지
          explanation: 일상에서는 message를 빼고 text라고만 해요.
    - id: s-5523-06
      speaker: Roy
      english: Can I stop it whenever I want?
      korean: 내가 원할 때 언제든 끊을 수 있니?
      notes:
        - phrase: whenever I want
          meaning: 내가 원할 때 언제든
          explanation: when에 ever가 붙으면 때를 가리지 않는다는 뜻이 돼요.
    - id: s-5523-07
      speaker: Denise
      english: Yes, it only takes one click.
      korean: 네, 한 번만 누르면 돼요.
    - id: s-5523-08
      speaker: Roy
      english: All right, but I still want the paper bill.
      korean: 알았다, 그래도 종이 고지서는 받을 거다.

- id: d-5524
  level: A2
  topic: Money
  title: Who didn't pay the club dues?
  voices: { Freya: female, Otis: male, Hassan: male-2 }
  sentences:
    - id: s-5524-00
      speaker: Freya
      english: I counted the club money twice.
      korean: 동호회 돈을 두 번 세어 봤거든.
    - id: s-5524-01
      speaker: Freya
      english: We're fifteen dollars short.
      korean: 15달러가 모자라.
      notes:
        - phrase: fifteen dollars short
          meaning: 15달러가 모자란
          explanation: 부족한 금액을 short 바로 앞에 말해요.
    - id: s-5524-02
      speaker: Otis
      english: Somebody didn't pay their dues this month.
      korean: 누가 이번 달 회비를 안 냈네.
      notes:
        - phrase: dues
          meaning: 회비
          explanation: 모임에 정기적으로 내는 돈으로, 항상 복수형으로 써요.
    - id: s-5524-03
      speaker: Hassan
      english: Don't look at me. I paid in advance.
      korean: 나 쳐다보지 마. 난 미리 냈어.
      notes:
        - phrase: in advance
          meaning: 미리
          explanation: pay와 함께 쓰면 선불로 낸다는 뜻이에요.
    - id: s-5524-04
      speaker: Otis
      english: And I gave you mine on Tuesday.
      korean: 나도 화요일에 너한테 줬고.
    - id: s-5524-05
      speaker: Freya
      english: This is serious. We need a rule about paying late.
      korean: 심각한 문제야. 늦게 내면 어떻게 할지 규칙이 있어야 해.
    - id: s-5524-06
      speaker: Hassan
      english: They should buy ice cream for everyone.
      korean: 전원한테 아이스크림 사기로 하자.
    - id: s-5524-07
      speaker: Freya
      english: Agreed. Now let me check the list.
      korean: 좋아. 이제 명단을 확인해 볼게.
    - id: s-5524-08
      speaker: Otis
      english: So? Who is it?
      korean: 그래서? 누구야?
    - id: s-5524-09
      speaker: Freya
      english: What flavor do you two want?
      korean: 너희 둘 무슨 맛 먹을래?

- id: d-5525
  level: A2
  topic: Money
  title: A week without spending
  voices: { Kenji: male, Laurel: female }
  sentences:
    - id: s-5525-00
      speaker: Kenji
      english: I'm trying not to spend any money this week.
      korean: 나 이번 주에 돈 한 푼도 안 쓰려고 하는 중이야.
      notes:
        - phrase: trying not to
          meaning: ~하지 않으려고 애쓰는
          explanation: not을 to 앞에 두면 안 하려고 노력한다는 뜻이에요.
    - id: s-5525-01
      speaker: Laurel
      english: Nothing at all? How's it going?
      korean: 아예 안 쓴다고? 잘돼 가?
    - id: s-5525-02
      speaker: Kenji
      english: So far, so good. Today is day four.
      korean: 아직까진 좋아. 오늘이 나흘째야.
      notes:
        - phrase: So far, so good
          meaning: 지금까지는 순조롭다
          explanation: 아직 끝나지 않은 일의 진행 상황을 답할 때 써요.
    - id: s-5525-03
      speaker: Laurel
      english: How do you get to work?
      korean: 출근은 어떻게 해?
    - id: s-5525-04
      speaker: Kenji
      english: I walk, and I bring my own lunch.
      korean: 걸어서 가고 도시락도 싸 가.
    - id: s-5525-05
      speaker: Laurel
      english: What's the hardest part?
      korean: 뭐가 제일 힘들어?
    - id: s-5525-06
      speaker: Kenji
      english: Walking past the doughnut shop every morning.
      korean: 아침마다 도넛 가게 앞을 지나가는 거.
    - id: s-5525-07
      speaker: Laurel
      english: Wait, is that why you came here at dinnertime?
      korean: 잠깐, 그래서 저녁 시간에 우리 집에 온 거야?
      notes:
        - phrase: is that why
          meaning: 그래서 ~인 거야?
          explanation: 방금 들은 말에서 이유를 눈치챘을 때 써요.
    - id: s-5525-08
      speaker: Kenji
      english: Of course not. But something smells wonderful.
      korean: 그럴 리가. 근데 뭔가 맛있는 냄새가 난다.

- id: d-5526
  level: A2
  topic: Money
  title: Take a number at the bank
  voices: { Staff: female, Clint: male }
  sentences:
    - id: s-5526-00
      speaker: Clint
      english: I'd like to talk to someone about a car loan.
      korean: 자동차 대출 상담을 받고 싶은데요.
      notes:
        - phrase: a car loan
          meaning: 자동차 대출
          explanation: loan 앞에 용도를 붙여요. 학자금 대출은 student loan이에요.
    - id: s-5526-01
      speaker: Staff
      english: Please take a number. The wait is about twenty minutes.
      korean: 번호표를 뽑아 주세요. 20분쯤 기다리셔야 해요.
    - id: s-5526-02
      speaker: Clint
      english: Okay, I'll wait over there by the window.
      korean: 네, 저쪽 창가에서 기다릴게요.

- id: d-5527
  level: A2
  topic: Money
  title: One zero too many
  voices: { Ingrid: female, Sang: male }
  sentences:
    - id: s-5527-00
      speaker: Sang
      english: Did you mean to send me five hundred dollars?
      korean: 너 나한테 500달러 보내려던 거 맞아?
      notes:
        - phrase: mean to
          meaning: ~하려고 의도하다
          explanation: 일부러 한 일인지 실수인지 확인할 때 써요.
    - id: s-5527-01
      speaker: Ingrid
      english: What? No, I sent you fifty for the concert.
      korean: 뭐? 아니, 콘서트 표 값으로 50달러 보냈는데.
    - id: s-5527-02
      speaker: Sang
      english: Look again. There's an extra zero.
      korean: 다시 봐. 0이 하나 더 있어.
      notes:
        - phrase: an extra zero
          meaning: 하나 더 붙은 0
          explanation: extra는 원래 있어야 할 것보다 더 있는 것을 말해요.
    - id: s-5527-03
      speaker: Ingrid
      english: Oh, no! I wasn't wearing my glasses.
      korean: 세상에! 안경을 안 쓰고 있었어.
    - id: s-5527-04
      speaker: Sang
      english: I thought you just really liked me.
      korean: 난 네가 날 엄청 좋아하는 줄 알았지.
    - id: s-5527-05
      speaker: Ingrid
      english: Not that much. Please send it back.
      korean: 그 정도는 아니야. 돌려줘.
    - id: s-5527-06
      speaker: Sang
      english: I'm transferring four hundred and fifty now.
      korean: 지금 450달러 이체하고 있어.
      notes:
        - phrase: transferring
          meaning: 이체하는
          explanation: 계좌에서 계좌로 돈을 옮길 때 transfer를 써요.
    - id: s-5527-07
      speaker: Ingrid
      english: Got it. My heart is still beating fast.
      korean: 들어왔다. 아직도 심장이 두근거려.

- id: d-5528
  level: A2
  topic: Money
  title: A hundred-dollar bill under the light
  voices: { Cashier: female, Byung: male }
  sentences:
    - id: s-5528-00
      speaker: Byung
      english: Why are you drawing on my money?
      korean: 제 돈에 왜 선을 그으세요?
    - id: s-5528-01
      speaker: Cashier
      english: This pen shows if a bill is fake.
      korean: 이 펜으로 위조지폐인지 알 수 있거든요.
      notes:
        - phrase: fake
          meaning: 가짜의
          explanation: 돈, 물건, 뉴스에 두루 써요. 반대말은 real이에요.
    - id: s-5528-02
      speaker: Byung
      english: Now I'm nervous. Did it pass?
      korean: 괜히 긴장되네요. 통과했나요?
    - id: s-5528-03
      speaker: Cashier
      english: Yes, it's real. We check all the big ones.
      korean: 네, 진짜예요. 고액권은 전부 확인해요.

- id: d-5529
  level: A2
  topic: Money
  title: Sorry, I can't lend you that much
  voices: { Travis: male, Noelle: female }
  sentences:
    - id: s-5529-00
      speaker: Travis
      english: Could you lend me three hundred dollars?
      korean: 나 300달러만 빌려줄 수 있어?
      notes:
        - phrase: lend me
          meaning: 나에게 빌려주다
          explanation: Could you로 부탁할 때는 lend, Can I로 물을 때는 borrow예요.
    - id: s-5529-01
      speaker: Noelle
      english: That's a lot. Is something wrong?
      korean: 큰돈인데. 무슨 일 있어?
    - id: s-5529-02
      speaker: Travis
      english: No, I found a really cool guitar.
      korean: 아니, 진짜 멋진 기타를 발견했거든.
    - id: s-5529-03
      speaker: Noelle
      english: Then I'm sorry, but the answer is no.
      korean: 그럼 미안하지만 안 되겠어.
    - id: s-5529-04
      speaker: Travis
      english: Come on, I'm your only brother.
      korean: 에이, 하나뿐인 동생이잖아.
      notes:
        - phrase: Come on
          meaning: 에이, 그러지 말고
          explanation: 오라는 뜻이 아니라 상대를 조르거나 설득할 때 하는 말이에요.
    - id: s-5529-05
      speaker: Noelle
      english: You still owe me for the drums.
      korean: 너 드럼 살 때 빌린 것도 아직 안 갚았어.
    - id: s-5529-06
      speaker: Travis
      english: But I don't even play them anymore.
      korean: 그건 이제 치지도 않는데.
    - id: s-5529-07
      speaker: Noelle
      english: Great, so you can sell them.
      korean: 잘됐네, 그럼 팔면 되겠다.
    - id: s-5529-08
      speaker: Travis
      english: And then I can buy the guitar!
      korean: 그럼 그 돈으로 기타를 사면 되겠네!
    - id: s-5529-09
      speaker: Noelle
      english: No, then you can pay me.
      korean: 아니, 그 돈으로 나한테 갚아야지.

- id: d-5530
  level: A2
  topic: Money
  title: When will I get my deposit back?
  voices: { Harper: female, Owner: male }
  sentences:
    - id: s-5530-00
      speaker: Harper
      english: Here's the camera I rented on Friday.
      korean: 금요일에 빌린 카메라 여기 있어요.
    - id: s-5530-01
      speaker: Owner
      english: Thanks. Everything looks fine.
      korean: 감사합니다. 다 이상 없어 보이네요.
    - id: s-5530-02
      speaker: Harper
      english: Do I get my deposit back now?
      korean: 보증금은 지금 돌려받나요?
    - id: s-5530-03
      speaker: Owner
      english: Yes, I'll refund the hundred dollars to your card.
      korean: 네, 100달러를 카드로 환불해 드릴게요.
      notes:
        - phrase: refund
          meaning: 환불하다
          explanation: 동사로는 돌려주는 쪽이 주어예요. 받는 쪽은 get a refund라고 해요.
    - id: s-5530-04
      speaker: Harper
      english: Could I have it in cash instead?
      korean: 대신 현금으로 받을 수 있을까요?
    - id: s-5530-05
      speaker: Owner
      english: Sorry, it has to go back the same way.
      korean: 죄송하지만 결제하신 방법 그대로 돌려드려야 해요.
    - id: s-5530-06
      speaker: Harper
      english: How long will that take?
      korean: 그건 얼마나 걸려요?
    - id: s-5530-07
      speaker: Owner
      english: It should show up in three or four days.
      korean: 사나흘 뒤면 내역에 뜰 거예요.
      notes:
        - phrase: show up
          meaning: (내역에) 뜨다
          explanation: 사람이 나타날 때뿐 아니라 거래가 화면에 보일 때도 써요.
    - id: s-5530-08
      speaker: Harper
      english: All right, I'll check my account on Thursday.
      korean: 알겠어요, 목요일에 계좌를 확인해 볼게요.
