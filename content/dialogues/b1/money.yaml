- id: d-5600
  level: B1
  topic: Money
  title: No credit history in America
  voices: { Banker: female, Jaewon: male }
  sentences:
    - id: s-5600-00
      speaker: Jaewon
      english: I applied for a credit card last week, but I was turned down.
      korean: 지난주에 신용 카드를 신청했는데 거절당했어요.
      notes:
        - phrase: turned down
          meaning: 거절당한
          explanation: 신청이나 제안을 받아 주지 않는다는 뜻으로, 말할 때는 reject보다 자주 써요.
    - id: s-5600-01
      speaker: Jaewon
      english: I don't get it, because I've never owed anyone a cent.
      korean: 한 푼도 빚진 적이 없는데 이해가 안 돼요.
    - id: s-5600-02
      speaker: Banker
      english: That's actually the problem. You don't have a credit history here yet.
      korean: 사실 그게 문제예요. 아직 미국 신용 기록이 없으시거든요.
      notes:
        - phrase: credit history
          meaning: 신용 거래 기록
          explanation: 돈을 빌리고 갚아 온 이력이에요. 이를 점수로 나타낸 것이 credit score예요.
    - id: s-5600-03
      speaker: Jaewon
      english: So how can I get one if nobody will give me a card?
      korean: 아무도 카드를 안 내주면 그 기록은 어떻게 만들어요?
    - id: s-5600-04
      speaker: Banker
      english: Most people in your situation start with a secured card.
      korean: 고객님 같은 경우에는 대부분 보증금형 카드로 시작하세요.
    - id: s-5600-05
      speaker: Banker
      english: You leave five hundred dollars with us, and that becomes your limit.
      korean: 저희한테 500달러를 맡기시면 그게 한도가 돼요.
    - id: s-5600-06
      speaker: Jaewon
      english: How long does it take to build credit that way?
      korean: 그렇게 신용을 쌓는 데 얼마나 걸려요?
      notes:
        - phrase: build credit
          meaning: 신용을 쌓다
          explanation: 신용은 차근차근 올리는 것이라 make보다 build와 어울려요.
    - id: s-5600-07
      speaker: Banker
      english: If you pay on time, you could have a regular card within a year.
      korean: 제때 갚으시면 1년 안에 일반 카드를 받으실 수도 있어요.
    - id: s-5600-08
      speaker: Jaewon
      english: All right, I'd like to apply for that one today.
      korean: 알겠습니다. 오늘 그걸로 신청할게요.

- id: d-5601
  level: B1
  topic: Money
  title: Charged twice for one dinner
  voices: { Agent: male, Corinne: female }
  sentences:
    - id: s-5601-00
      speaker: Corinne
      english: It looks like I've been charged twice for the same dinner.
      korean: 같은 저녁 식사가 두 번 결제된 것 같아요.
    - id: s-5601-01
      speaker: Agent
      english: One of those charges is still pending, so it should disappear by Thursday.
      korean: 그중 한 건은 아직 처리 대기 중이라 목요일까지는 없어질 겁니다.
      notes:
        - phrase: pending
          meaning: 처리 대기 중인
          explanation: 카드 내역에서 승인은 났지만 아직 확정되지 않은 거래에 붙는 말이에요.
    - id: s-5601-02
      speaker: Corinne
      english: And what should I do if it's still there on Friday?
      korean: 금요일에도 그대로 있으면 어떻게 해야 하죠?
    - id: s-5601-03
      speaker: Agent
      english: Call us back, and we'll contact the restaurant for you.
      korean: 다시 전화 주시면 저희가 식당에 연락해 드리겠습니다.

- id: d-5602
  level: B1
  topic: Money
  title: A thirty-eight-dollar coffee
  voices: { Colby: male, Teller: female }
  sentences:
    - id: s-5602-00
      speaker: Colby
      english: Can you explain why a three-dollar coffee cost me thirty-eight dollars?
      korean: 3달러짜리 커피에 왜 38달러가 나갔는지 설명해 주시겠어요?
    - id: s-5602-01
      speaker: Teller
      english: Your account was overdrawn, so there was a thirty-five-dollar fee.
      korean: 계좌가 마이너스가 돼서 수수료 35달러가 붙었어요.
      notes:
        - phrase: overdrawn
          meaning: 잔액보다 많이 빠져나간
          explanation: 미국 계좌는 설정에 따라 잔액이 없어도 결제가 되고, 이때 overdraft fee가 붙을 수 있어요.
    - id: s-5602-02
      speaker: Colby
      english: But I got paid that same day.
      korean: 그런데 바로 그날 월급이 들어왔는데요.
      notes:
        - phrase: got paid
          meaning: 급여를 받았다
          explanation: 월급을 받는다고 할 때는 receive my salary보다 get paid가 일상적이에요.
    - id: s-5602-03
      speaker: Teller
      english: Your rent went out in the morning, and your pay came in that night.
      korean: 월세는 아침에 빠져나갔고 급여는 그날 밤에 들어왔어요.
    - id: s-5602-04
      speaker: Colby
      english: If I didn't have the money, why did the card still work?
      korean: 돈이 없었으면 카드는 왜 결제가 된 거예요?
    - id: s-5602-05
      speaker: Teller
      english: You agreed to that service when you opened the account.
      korean: 계좌를 개설하실 때 그 서비스에 동의하셨어요.
    - id: s-5602-06
      speaker: Colby
      english: I signed so many pages that I stopped reading them.
      korean: 서명할 서류가 너무 많아서 읽다가 말았어요.
    - id: s-5602-07
      speaker: Teller
      english: You can opt out at any time, and I can refund this first fee.
      korean: 언제든 해지하실 수 있고 이번 첫 수수료는 돌려드릴 수 있어요.
      notes:
        - phrase: opt out
          meaning: 빠지기로 하다
          explanation: 선택형 서비스에서 빠진다는 뜻이에요. 참여하겠다고 동의하는 것은 opt in이에요.
    - id: s-5602-08
      speaker: Colby
      english: Please do both, and send me an alert when my balance gets low.
      korean: 둘 다 해 주시고 잔액이 적어지면 알림도 보내 주세요.

- id: d-5603
  level: B1
  topic: Money
  title: Where did the rest of my pay go?
  voices: { Maddie: female, Dad: male }
  sentences:
    - id: s-5603-00
      speaker: Maddie
      english: Dad, I think the restaurant made a mistake with my pay.
      korean: 아빠, 식당에서 제 급여를 잘못 계산한 것 같아요.
    - id: s-5603-01
      speaker: Maddie
      english: I earned eight hundred dollars, but I only got six eighty.
      korean: 800달러를 벌었는데 680달러밖에 안 들어왔어요.
    - id: s-5603-02
      speaker: Dad
      english: Sit down, and let's go over your pay stub together.
      korean: 앉아 봐, 급여 명세서를 같이 살펴보자.
      notes:
        - phrase: pay stub
          meaning: 급여 명세서
          explanation: 급여 수표를 떼고 남는 쪽지에서 온 말로, 전자 명세서도 이렇게 불러요.
    - id: s-5603-03
      speaker: Maddie
      english: What does gross mean? It sounds like something bad.
      korean: 그로스가 무슨 뜻이에요? 안 좋은 말처럼 들리는데요.
      notes:
        - phrase: gross
          meaning: 공제 전 총액
          explanation: 일상에서는 역겹다는 뜻이지만 돈 이야기에서는 세전 금액이에요. 세후는 net이에요.
    - id: s-5603-04
      speaker: Dad
      english: That's what you made before anything was taken out.
      korean: 아무것도 떼기 전에 네가 번 돈이야.
    - id: s-5603-05
      speaker: Dad
      english: These two lines are your federal and state income taxes.
      korean: 이 두 줄은 연방 소득세랑 주 소득세고.
    - id: s-5603-06
      speaker: Maddie
      english: I have to pay taxes twice on the same money?
      korean: 같은 돈에 세금을 두 번 내야 돼요?
    - id: s-5603-07
      speaker: Dad
      english: In most states, yes, and this next one is for Social Security.
      korean: 대부분의 주에서는 그래. 그리고 다음 이건 사회 보장세야.
      notes:
        - phrase: Social Security
          meaning: 미국의 사회 보장 제도
          explanation: 한국의 국민연금과 비슷하게 급여에서 자동으로 떼어 가요.
    - id: s-5603-08
      speaker: Maddie
      english: Isn't that for retired people? I'm only nineteen.
      korean: 그건 은퇴한 사람들 거 아니에요? 저 겨우 열아홉인데요.
    - id: s-5603-09
      speaker: Dad
      english: You pay into it now, and you collect it when you're older.
      korean: 지금 부어 놓고 나이 들어서 받는 거지.
    - id: s-5603-10
      speaker: Maddie
      english: But I've already planned how to spend the whole eight hundred.
      korean: 그런데 800달러를 어디에 쓸지 벌써 다 계획해 놨단 말이에요.
    - id: s-5603-11
      speaker: Dad
      english: That's why you should always plan around your take-home pay.
      korean: 그래서 계획은 늘 실수령액에 맞춰서 세워야 해.
      notes:
        - phrase: take-home pay
          meaning: 실수령액
          explanation: 세금과 보험료를 떼고 집에 가져가는 돈이라는 뜻이에요.
    - id: s-5603-12
      speaker: Maddie
      english: Is there any chance I'll get some of it back?
      korean: 조금이라도 돌려받을 가능성은 있어요?
    - id: s-5603-13
      speaker: Dad
      english: Since you only work summers, you'll probably get the income tax back.
      korean: 넌 여름에만 일하니까 소득세는 아마 돌려받을 거야.
    - id: s-5603-14
      speaker: Maddie
      english: Does that happen automatically, or do I have to ask?
      korean: 그건 자동으로 돼요, 아니면 신청해야 돼요?
    - id: s-5603-15
      speaker: Dad
      english: You have to file a tax return, so we'll do it together in February.
      korean: 세금 신고를 해야 하니까 2월에 같이 하자.
      notes:
        - phrase: file a tax return
          meaning: 세금 신고를 하다
          explanation: tax return은 환급금이 아니라 신고서예요. 돌려받는 돈은 tax refund예요.
    - id: s-5603-16
      speaker: Maddie
      english: Okay, I'll keep all of these in a folder until then.
      korean: 네, 그때까지 이건 전부 파일에 모아 둘게요.

- id: d-5604
  level: B1
  topic: Money
  title: Pay in dollars or in won?
  voices: { Nayoung: female, Blake: male }
  sentences:
    - id: s-5604-00
      speaker: Nayoung
      english: The card reader is asking if I want to pay in dollars or won.
      korean: 카드 단말기가 달러로 낼지 원화로 낼지 물어보는데.
    - id: s-5604-01
      speaker: Blake
      english: Choose the local currency, or you'll get a much worse rate.
      korean: 현지 통화를 골라. 안 그러면 환율이 훨씬 불리해.
      notes:
        - phrase: local currency
          meaning: 현지 통화
          explanation: local은 '지방의'가 아니라 지금 있는 '그 지역의'라는 뜻이에요.
    - id: s-5604-02
      speaker: Nayoung
      english: I had no idea, so I'll pick dollars from now on.
      korean: 전혀 몰랐네. 이제부터는 달러로 고를게.

- id: d-5605
  level: B1
  topic: Money
  title: The bigger room should cost more
  voices: { Priscilla: female, Dean: male, Hugh: male-2 }
  sentences:
    - id: s-5605-00
      speaker: Priscilla
      english: Before we sign the lease, can we talk about dividing the rent?
      korean: 계약서에 서명하기 전에 월세 나누는 얘기 좀 할까?
    - id: s-5605-01
      speaker: Dean
      english: It's twenty-four hundred, so I figured we'd split it evenly.
      korean: 2,400달러니까 똑같이 나누면 되겠다고 생각했는데.
      notes:
        - phrase: split it evenly
          meaning: 똑같이 나누다
          explanation: 우리말의 'n분의 1'에 해당하는 자연스러운 표현이에요.
    - id: s-5605-02
      speaker: Hugh
      english: That works out nicely for you, since you have your own bathroom.
      korean: 넌 개인 욕실이 있으니까 그러면 너한테만 좋지.
    - id: s-5605-03
      speaker: Priscilla
      english: And my room is so small that my desk won't fit.
      korean: 그리고 내 방은 너무 작아서 책상도 안 들어가.
    - id: s-5605-04
      speaker: Dean
      english: Okay, I see your point. What do you think my fair share is?
      korean: 그래, 무슨 말인지 알겠어. 내 몫은 얼마가 적당할 것 같아?
      notes:
        - phrase: fair share
          meaning: 마땅히 맡을 몫
          explanation: 돈뿐 아니라 집안일이나 책임을 나눌 때도 써요.
    - id: s-5605-05
      speaker: Hugh
      english: If we go by room size, you'd pay nine fifty.
      korean: 방 크기를 기준으로 하면 너는 950달러를 내게 돼.
      notes:
        - phrase: go by
          meaning: ~을 기준으로 하다
          explanation: 판단이나 계산의 근거로 삼는 것을 뒤에 붙여요.
    - id: s-5605-06
      speaker: Dean
      english: I could manage that if I also got the parking space.
      korean: 주차 자리도 내가 쓴다면 그 정도는 낼 수 있어.
    - id: s-5605-07
      speaker: Priscilla
      english: Neither of us has a car, so it's all yours.
      korean: 우리 둘 다 차가 없으니까 네가 써.
    - id: s-5605-08
      speaker: Hugh
      english: Then I'll pay eight hundred, and Priscilla will pay six fifty.
      korean: 그럼 나는 800달러, 프리실라는 650달러 내는 걸로 하자.

- id: d-5606
  level: B1
  topic: Money
  title: Is a concert an emergency?
  voices: { Rhys: male, Imogen: female }
  sentences:
    - id: s-5606-00
      speaker: Rhys
      english: Would you be upset if I dipped into our emergency fund?
      korean: 우리 비상금을 좀 헐어 쓰면 화낼 거야?
      notes:
        - phrase: dipped into
          meaning: (모아 둔 돈에) 손을 댔다
          explanation: 원래 안 쓰기로 한 저축에서 일부를 꺼내 쓴다는 뜻이에요.
    - id: s-5606-01
      speaker: Imogen
      english: That depends on what kind of emergency it is.
      korean: 어떤 비상 상황이냐에 따라 다르지.
    - id: s-5606-02
      speaker: Rhys
      english: My favorite band is doing one last tour, and tickets are three hundred.
      korean: 내가 제일 좋아하는 밴드가 마지막 투어를 하는데 표가 300달러야.
    - id: s-5606-03
      speaker: Imogen
      english: We set that money aside in case one of us loses a job.
      korean: 그 돈은 우리 중 하나가 실직할 때를 대비해서 떼어 둔 거잖아.
      notes:
        - phrase: set that money aside
          meaning: 그 돈을 따로 떼어 두다
          explanation: 특정한 목적을 위해 돈이나 시간을 남겨 둘 때 써요.
    - id: s-5606-04
      speaker: Rhys
      english: It's been sitting there for two years doing nothing.
      korean: 2년째 아무것도 안 하고 그냥 있잖아.
    - id: s-5606-05
      speaker: Imogen
      english: It helps me sleep at night, and that's its job.
      korean: 그 덕에 내가 밤에 편히 자. 그러라고 있는 돈이야.
    - id: s-5606-06
      speaker: Rhys
      english: What if I promised to put it back by Christmas?
      korean: 크리스마스까지 도로 채워 놓겠다고 약속하면?
    - id: s-5606-07
      speaker: Imogen
      english: Sorry, but you'll have to come up with the money another way.
      korean: 미안하지만 그 돈은 다른 방법으로 마련해야겠어.
      notes:
        - phrase: come up with
          meaning: 마련하다
          explanation: 아이디어를 낸다는 뜻 외에 필요한 돈을 구한다는 뜻으로도 써요.
    - id: s-5606-08
      speaker: Rhys
      english: All right, I'll ask for some extra shifts next month.
      korean: 알았어, 다음 달에 근무를 더 넣어 달라고 할게.

- id: d-5607
  level: B1
  topic: Money
  title: Nothing left at the end of the month
  voices: { Wade: male, Selena: female }
  sentences:
    - id: s-5607-00
      speaker: Wade
      english: I've had a full-time job for three years, and I'm still living paycheck to paycheck.
      korean: 정규직으로 3년을 일했는데 아직도 한 달 벌어 한 달 살아.
      notes:
        - phrase: living paycheck to paycheck
          meaning: 월급을 받는 대로 다 쓰며 사는
          explanation: 저축할 여유 없이 다음 급여일까지 겨우 버틴다는 뜻이에요.
    - id: s-5607-01
      speaker: Selena
      english: Try moving a little into savings on payday, before you can spend it.
      korean: 월급날에 쓰기 전에 조금이라도 저축 계좌로 옮겨 봐.
    - id: s-5607-02
      speaker: Wade
      english: I could only manage about fifty dollars, though.
      korean: 그런데 난 50달러 정도밖에 못 할 텐데.
    - id: s-5607-03
      speaker: Selena
      english: I started with twenty, and the habit matters more than the amount.
      korean: 난 20달러로 시작했어. 금액보다 습관이 더 중요해.

- id: d-5608
  level: B1
  topic: Money
  title: I sent money to the wrong person
  voices: { Agent: female, Gil: male }
  sentences:
    - id: s-5608-00
      speaker: Gil
      english: I just sent four hundred dollars to a complete stranger by mistake.
      korean: 방금 실수로 전혀 모르는 사람한테 400달러를 보냈어요.
      notes:
        - phrase: by mistake
          meaning: 실수로
          explanation: 착각해서 잘못했을 때 문장 끝에 붙여요. 반대는 on purpose예요.
    - id: s-5608-01
      speaker: Agent
      english: I'm sorry to hear that. Can you tell me how it happened?
      korean: 많이 놀라셨겠어요. 어떻게 된 일인지 말씀해 주시겠어요?
    - id: s-5608-02
      speaker: Gil
      english: I was paying my plumber, and I got the last two digits backward.
      korean: 배관공한테 돈을 보내다가 마지막 두 자리를 거꾸로 눌렀어요.
    - id: s-5608-03
      speaker: Gil
      english: Is there any way to reverse the transfer?
      korean: 이체를 되돌릴 방법이 있을까요?
      notes:
        - phrase: reverse the transfer
          meaning: 이체를 되돌리다
          explanation: 처리 전에 멈추는 것은 cancel, 이미 끝난 거래를 되돌리는 것은 주로 reverse예요.
    - id: s-5608-04
      speaker: Agent
      english: We can't take it back without the other person's permission.
      korean: 상대방 동의 없이는 저희가 회수할 수 없어요.
    - id: s-5608-05
      speaker: Agent
      english: But we can ask their bank to get in touch with them.
      korean: 대신 그쪽 은행에 그분께 연락해 달라고 요청할 수는 있어요.
      notes:
        - phrase: get in touch with
          meaning: ~와 연락하다
          explanation: contact와 같은 뜻이지만, 동사 contact 뒤에는 with를 붙이지 않아요.
    - id: s-5608-06
      speaker: Gil
      english: Do people usually return the money in cases like this?
      korean: 이런 경우에 보통 돈을 돌려주나요?
    - id: s-5608-07
      speaker: Agent
      english: Many do, although it can take a couple of weeks.
      korean: 돌려주는 분이 많은데 2주쯤 걸릴 수는 있어요.
    - id: s-5608-08
      speaker: Gil
      english: Please send the request now, and I'll explain things to the plumber.
      korean: 지금 요청을 보내 주세요. 배관공한테는 제가 사정을 설명할게요.

- id: d-5609
  level: B1
  topic: Money
  title: Only paying the minimum
  voices: { Counselor: male, Brooke: female }
  sentences:
    - id: s-5609-00
      speaker: Brooke
      english: I pay my credit card bill every month, but the balance never goes down.
      korean: 카드값을 매달 내는데도 갚을 돈이 줄지를 않아요.
    - id: s-5609-01
      speaker: Counselor
      english: Did you bring your latest statement with you?
      korean: 최근 명세서는 가져오셨어요?
      notes:
        - phrase: statement
          meaning: 거래 명세서
          explanation: 은행이나 카드사가 매달 보내는 내역서예요. '성명, 진술'과 같은 단어예요.
    - id: s-5609-02
      speaker: Brooke
      english: Here it is. I owe about four thousand dollars.
      korean: 여기요. 4천 달러쯤 남았어요.
    - id: s-5609-03
      speaker: Counselor
      english: I see you've only been making the minimum payment.
      korean: 그동안 최소 결제 금액만 내 오셨네요.
      notes:
        - phrase: minimum payment
          meaning: 최소 결제 금액
          explanation: 연체만 면하는 금액으로, 나머지에는 한국의 리볼빙처럼 이자가 붙어요.
    - id: s-5609-04
      speaker: Brooke
      english: I thought that was the amount they recommended.
      korean: 그게 카드사에서 권하는 금액인 줄 알았어요.
    - id: s-5609-05
      speaker: Counselor
      english: Out of the hundred and twenty you paid, eighty went to interest.
      korean: 내신 120달러 중에 80달러가 이자로 나갔어요.
    - id: s-5609-06
      speaker: Brooke
      english: At that rate, how long will it take to pay it off?
      korean: 그런 식이면 다 갚는 데 얼마나 걸려요?
      notes:
        - phrase: pay it off
          meaning: 전부 갚다
          explanation: off가 붙으면 빚을 남김없이 청산한다는 뜻이 돼요.
    - id: s-5609-07
      speaker: Counselor
      english: Close to twenty years, even if you never use the card again.
      korean: 카드를 다시는 안 쓰신다고 해도 20년 가까이 걸려요.
    - id: s-5609-08
      speaker: Brooke
      english: I feel sick. I don't even remember what I bought.
      korean: 속이 울렁거리네요. 뭘 샀는지 기억도 안 나는데요.
    - id: s-5609-09
      speaker: Counselor
      english: You're not the first, and you've caught it early.
      korean: 그런 분이 한둘이 아니에요. 그래도 일찍 알아채셨어요.
    - id: s-5609-10
      speaker: Counselor
      english: How much could you put toward it each month?
      korean: 매달 여기에 얼마까지 넣으실 수 있어요?
      notes:
        - phrase: put toward
          meaning: ~에 보태다
          explanation: 큰 비용이나 빚의 일부를 채우는 데 돈을 쓴다는 뜻이에요.
    - id: s-5609-11
      speaker: Brooke
      english: Maybe two fifty, if I stop taking taxis to work.
      korean: 택시로 출근하는 걸 그만두면 250달러쯤이요.
    - id: s-5609-12
      speaker: Counselor
      english: Then you'd be out of debt in less than two years.
      korean: 그러면 2년이 안 돼서 빚에서 벗어나실 거예요.
      notes:
        - phrase: out of debt
          meaning: 빚에서 벗어난
          explanation: 빚이 있는 상태는 in debt예요. debt의 b는 소리 나지 않아요.
    - id: s-5609-13
      speaker: Brooke
      english: That's a lot better than I expected.
      korean: 생각했던 것보다 훨씬 낫네요.
    - id: s-5609-14
      speaker: Counselor
      english: It's also worth calling the company to ask for a lower rate.
      korean: 카드사에 전화해서 금리를 낮춰 달라고 해 볼 만도 해요.
    - id: s-5609-15
      speaker: Brooke
      english: I'll call them this afternoon and take the card out of my wallet.
      korean: 오늘 오후에 전화하고 카드는 지갑에서 빼 둘게요.
    - id: s-5609-16
      speaker: Counselor
      english: Good. Let's meet again in three months and see how you're doing.
      korean: 좋아요. 석 달 뒤에 다시 만나서 어떻게 돼 가는지 보죠.

- id: d-5610
  level: B1
  topic: Money
  title: The bonus is already gone
  voices: { Tamara: female, Lewis: male }
  sentences:
    - id: s-5610-00
      speaker: Tamara
      english: Have you decided what you're going to do with your year-end bonus?
      korean: 연말 보너스로 뭐 할지 정했어요?
    - id: s-5610-01
      speaker: Lewis
      english: My car decided for me when it broke down on Tuesday.
      korean: 화요일에 차가 고장 나면서 대신 정해 줬어요.
      notes:
        - phrase: broke down
          meaning: 고장 났다
          explanation: 차나 큰 기계가 멈춰 섰을 때 써요. 깨지거나 부러진 것은 그냥 broke예요.

- id: d-5611
  level: B1
  topic: Money
  title: Locking up savings for a year
  voices: { Banker: male, Eleanor: female }
  sentences:
    - id: s-5611-00
      speaker: Eleanor
      english: I've got ten thousand dollars in checking, and it's earning almost nothing.
      korean: 입출금 계좌에 만 달러가 있는데 이자가 거의 안 붙어요.
      notes:
        - phrase: in checking
          meaning: 입출금 계좌에
          explanation: checking account를 줄인 말이에요. 저축 계좌에 있으면 in savings라고 해요.
    - id: s-5611-01
      speaker: Banker
      english: If you won't need it soon, a one-year CD pays four percent.
      korean: 당장 쓰실 돈이 아니면 1년 정기 예금이 이자를 4퍼센트 드려요.
      notes:
        - phrase: CD
          meaning: 정기 예금
          explanation: certificate of deposit의 약자로, 미국에서는 개인이 드는 정기 예금을 가리켜요.
    - id: s-5611-02
      speaker: Eleanor
      english: Could the rate drop during the year?
      korean: 그 1년 사이에 금리가 떨어질 수도 있나요?
    - id: s-5611-03
      speaker: Banker
      english: No, it's fixed from the day you open it.
      korean: 아니요, 가입하신 날부터 고정이에요.
    - id: s-5611-04
      speaker: Eleanor
      english: What happens if I need the money before then?
      korean: 그 전에 돈이 필요해지면 어떻게 돼요?
    - id: s-5611-05
      speaker: Banker
      english: If you withdraw it early, you'll lose three months of interest.
      korean: 중도에 인출하시면 석 달 치 이자를 못 받으세요.
      notes:
        - phrase: withdraw
          meaning: 인출하다
          explanation: take out의 격식 있는 말이에요. 현금 인출기 화면에는 명사 withdrawal로 나와요.
    - id: s-5611-06
      speaker: Eleanor
      english: My roof is getting old, so I'm nervous about locking it all up.
      korean: 지붕이 낡아 가고 있어서 전부 묶어 두기는 불안해요.
    - id: s-5611-07
      speaker: Banker
      english: You could put in half and keep the rest where you can reach it.
      korean: 절반만 넣고 나머지는 바로 꺼낼 수 있는 데 두셔도 돼요.
    - id: s-5611-08
      speaker: Eleanor
      english: I'd be more comfortable with that. Let's do five thousand.
      korean: 그게 마음이 더 편하겠네요. 5천 달러로 할게요.

- id: d-5612
  level: B1
  topic: Money
  title: You never paid me for the cabin
  voices: { Jasmine: female, Cole: male }
  sentences:
    - id: s-5612-00
      speaker: Jasmine
      english: This is a little awkward, but there's something I need to bring up.
      korean: 좀 껄끄러운데 꺼내야 할 얘기가 있어.
      notes:
        - phrase: bring up
          meaning: (이야기를) 꺼내다
          explanation: 말하기 어려운 주제를 먼저 시작할 때 자주 써요.
    - id: s-5612-01
      speaker: Jasmine
      english: You still haven't paid me for your part of the cabin.
      korean: 너 통나무집 숙박비 네 몫을 아직 안 줬어.
    - id: s-5612-02
      speaker: Cole
      english: I know, and I've been avoiding you because of it.
      korean: 알아, 그것 때문에 그동안 널 피했어.
    - id: s-5612-03
      speaker: Jasmine
      english: I noticed, and that bothered me more than the money did.
      korean: 눈치챘어. 돈보다 그게 더 서운했어.
    - id: s-5612-04
      speaker: Cole
      english: They cut my hours at work, so money's been really tight.
      korean: 직장에서 근무 시간을 줄여서 돈이 정말 빠듯했어.
      notes:
        - phrase: tight
          meaning: 빠듯한
          explanation: 돈이나 일정에 여유가 없을 때 써요. 사람을 주어로 하면 인색하다는 뜻이 될 수 있어요.
    - id: s-5612-05
      speaker: Jasmine
      english: I wish you'd told me, because I would have understood.
      korean: 말을 하지 그랬어. 그럼 이해했을 텐데.
    - id: s-5612-06
      speaker: Cole
      english: I was embarrassed. Could I pay you a little at a time?
      korean: 창피해서 그랬어. 조금씩 나눠서 갚아도 될까?
      notes:
        - phrase: a little at a time
          meaning: 조금씩
          explanation: at a time 앞에 한 번에 하는 양을 넣어요. one at a time은 하나씩이에요.
    - id: s-5612-07
      speaker: Jasmine
      english: Of course. Would twenty a week be too much?
      korean: 당연하지. 일주일에 20달러면 부담될까?
    - id: s-5612-08
      speaker: Cole
      english: No, I can do that, and I'll start this Friday.
      korean: 아니, 그건 할 수 있어. 이번 금요일부터 시작할게.

- id: d-5613
  level: B1
  topic: Money
  title: Sixty thousand points
  voices: { Rodney: male, Agent: female }
  sentences:
    - id: s-5613-00
      speaker: Rodney
      english: I've collected sixty thousand points, and I'd like to know what they're worth.
      korean: 포인트를 6만 점 모았는데 얼마어치인지 알고 싶어요.
    - id: s-5613-01
      speaker: Agent
      english: You can redeem them for a flight or three hundred dollars in cash.
      korean: 항공권이나 현금 300달러로 바꾸실 수 있습니다.
      notes:
        - phrase: redeem them for
          meaning: 그것을 ~으로 바꿔 쓰다
          explanation: 포인트, 마일리지, 쿠폰을 실제 혜택으로 교환할 때 쓰는 동사예요.
    - id: s-5613-02
      speaker: Rodney
      english: I'm not flying anywhere this year, so I'll take the cash.
      korean: 올해는 비행기 탈 일이 없으니까 현금으로 받을게요.

- id: d-5614
  level: B1
  topic: Money
  title: Choosing a deductible
  voices: { Agent: female, Minsu: male }
  sentences:
    - id: s-5614-00
      speaker: Minsu
      english: My car insurance has gone up again, and I haven't had a single accident.
      korean: 사고를 한 번도 안 냈는데 자동차 보험료가 또 올랐어요.
    - id: s-5614-01
      speaker: Agent
      english: Repairs have gotten more expensive, so everyone's premium has increased.
      korean: 수리비가 비싸져서 모든 분의 보험료가 올랐어요.
      notes:
        - phrase: premium
          meaning: 보험료
          explanation: 보험에서는 고급이라는 뜻이 아니라 정기적으로 내는 돈이에요.
    - id: s-5614-02
      speaker: Minsu
      english: Is there anything I can do to bring it down?
      korean: 보험료를 낮출 방법이 있을까요?
    - id: s-5614-03
      speaker: Agent
      english: You could raise your deductible from five hundred to a thousand.
      korean: 자기 부담금을 500달러에서 1,000달러로 올리실 수 있어요.
      notes:
        - phrase: deductible
          meaning: 자기 부담금
          explanation: 자동차 보험과 건강 보험에 모두 나오는 말이에요. 이게 높을수록 보험료는 대개 낮아져요.
    - id: s-5614-04
      speaker: Minsu
      english: Remind me what that means if I actually hit something.
      korean: 실제로 사고가 나면 그게 어떻게 되는 건지 다시 알려 주세요.
    - id: s-5614-05
      speaker: Agent
      english: You'd pay the first thousand out of pocket, and we'd cover the rest.
      korean: 처음 1,000달러는 본인이 내시고 나머지는 저희가 부담해요.
      notes:
        - phrase: out of pocket
          meaning: 자기 돈으로
          explanation: 보험이나 회사 지원 없이 직접 내는 비용에 써요.
    - id: s-5614-06
      speaker: Minsu
      english: And how much would that save me each year?
      korean: 그러면 1년에 얼마나 아끼게 되나요?
    - id: s-5614-07
      speaker: Agent
      english: Only about sixty dollars in your case.
      korean: 고객님 경우에는 60달러 정도밖에 안 돼요.
    - id: s-5614-08
      speaker: Minsu
      english: That's not worth it, so I'll compare some other companies first.
      korean: 그 정도로는 의미가 없네요. 다른 회사들부터 비교해 볼게요.

- id: d-5615
  level: B1
  topic: Money
  title: I only had a salad
  voices: { Gus: male, Miriam: female, Terrence: male-2 }
  sentences:
    - id: s-5615-00
      speaker: Gus
      english: The bill's a hundred and eighty, so that's sixty apiece.
      korean: 180달러 나왔으니까 한 사람에 60달러씩이네.
      notes:
        - phrase: apiece
          meaning: 한 사람당, 하나당
          explanation: each처럼 금액 뒤에 붙여요. 띄어 쓰지 않는 한 단어예요.
    - id: s-5615-01
      speaker: Miriam
      english: I don't want to sound cheap, but I only had a salad.
      korean: 쩨쩨하게 들리긴 싫은데 나 샐러드밖에 안 먹었어.
      notes:
        - phrase: cheap
          meaning: 인색한
          explanation: 사람에게 쓰면 값이 싸다는 뜻이 아니라 돈에 쩨쩨하다는 뜻이에요.
    - id: s-5615-02
      speaker: Terrence
      english: She's right. You and I had steaks and all of the wine.
      korean: 맞는 말이야. 너랑 나는 스테이크도 먹고 와인도 둘이 다 마셨잖아.
    - id: s-5615-03
      speaker: Gus
      english: We've always done it this way, and it evens out over time.
      korean: 늘 이렇게 해 왔고 길게 보면 다 비슷해지잖아.
      notes:
        - phrase: evens out
          meaning: 결국 고르게 되다
          explanation: 그때그때의 차이가 시간이 지나며 상쇄된다는 뜻이에요.
    - id: s-5615-04
      speaker: Miriam
      english: I don't drink or eat meat, so it's never evened out for me.
      korean: 난 술도 고기도 안 먹어서 한 번도 비슷해진 적이 없어.
    - id: s-5615-05
      speaker: Gus
      english: Seriously? Why haven't you ever said anything?
      korean: 정말? 왜 한 번도 말을 안 했어?
    - id: s-5615-06
      speaker: Miriam
      english: I didn't want to spoil the mood, but I'm saving for school now.
      korean: 분위기 깨기 싫었어. 그런데 지금은 학비를 모으는 중이라서.
    - id: s-5615-07
      speaker: Terrence
      english: Put in twenty, and Gus and I will take care of the rest.
      korean: 20달러만 내. 나머지는 거스랑 내가 낼게.
    - id: s-5615-08
      speaker: Gus
      english: And next time, we'll ask for separate checks.
      korean: 그리고 다음부터는 계산서를 따로 달라고 하자.

- id: d-5616
  level: B1
  topic: Money
  title: Over the daily transfer limit
  voices: { Anya: female, Agent: male }
  sentences:
    - id: s-5616-00
      speaker: Anya
      english: I'm trying to pay my tuition, but the app keeps blocking the transfer.
      korean: 등록금을 내려는데 앱에서 계속 이체가 막혀요.
    - id: s-5616-01
      speaker: Agent
      english: That's because the amount is over your daily limit of two thousand dollars.
      korean: 금액이 1일 한도인 2천 달러를 넘어서 그렇습니다.
      notes:
        - phrase: daily limit
          meaning: 1일 한도
          explanation: 한도를 넘으면 over, 한도를 올리는 것은 raise와 함께 써요.
    - id: s-5616-02
      speaker: Anya
      english: Could you raise it just for today? The deadline is at five.
      korean: 오늘만 올려 주실 수 있나요? 마감이 5시예요.
    - id: s-5616-03
      speaker: Agent
      english: Yes, as soon as you confirm the request in the app.
      korean: 네, 앱에서 요청을 승인해 주시는 대로 올려 드릴게요.

- id: d-5617
  level: B1
  topic: Money
  title: A bill for the cat's surgery
  voices: { Receptionist: male, Daphne: female }
  sentences:
    - id: s-5617-00
      speaker: Receptionist
      english: Mochi's awake and doing well, and the total comes to nineteen hundred dollars.
      korean: 모찌는 깨어나서 잘 있고요, 총액은 1,900달러입니다.
      notes:
        - phrase: nineteen hundred
          meaning: 1,900
          explanation: 네 자리 금액은 백 단위로 읽는 경우가 많아요. 1,200은 twelve hundred예요.
    - id: s-5617-01
      speaker: Daphne
      english: I'm so glad she's okay, but I can't pay that all at once.
      korean: 무사해서 정말 다행인데 그 돈을 한꺼번에 낼 수는 없어요.
    - id: s-5617-02
      speaker: Daphne
      english: Would it be possible to pay in installments?
      korean: 할부로 낼 수 있을까요?
      notes:
        - phrase: in installments
          meaning: 할부로, 나눠서
          explanation: 미국에서는 카드 결제 때 할부 개월 수를 묻지 않아서 업체와 따로 정하는 경우가 많아요.
    - id: s-5617-03
      speaker: Receptionist
      english: We can spread it over six months if you pay four hundred up front.
      korean: 400달러를 먼저 내시면 6개월로 나눠 드릴 수 있어요.
      notes:
        - phrase: up front
          meaning: 선금으로
          explanation: 거래를 시작할 때 먼저 내는 돈에 써요.
    - id: s-5617-04
      speaker: Daphne
      english: Do you charge any interest on that?
      korean: 거기에 이자가 붙나요?
    - id: s-5617-05
      speaker: Receptionist
      english: No, it's just two fifty a month, unless you miss a payment.
      korean: 아니요, 납부를 거르지만 않으시면 한 달에 250달러예요.
    - id: s-5617-06
      speaker: Daphne
      english: I can handle that. What did she swallow, anyway?
      korean: 그 정도는 감당할 수 있어요. 그런데 대체 뭘 삼킨 거예요?
    - id: s-5617-07
      speaker: Receptionist
      english: It was a dime, and we saved it for you.
      korean: 10센트 동전이었어요. 드리려고 보관해 뒀습니다.
    - id: s-5617-08
      speaker: Daphne
      english: Great, you can take that off the bill.
      korean: 잘됐네요, 그만큼 병원비에서 빼 주세요.

- id: d-5618
  level: B1
  topic: Money
  title: When will my check clear?
  voices: { Emilio: male, Teller: female }
  sentences:
    - id: s-5618-00
      speaker: Emilio
      english: I deposited a check on Monday, but I still can't use the money.
      korean: 월요일에 수표를 입금했는데 아직도 그 돈을 못 써요.
    - id: s-5618-01
      speaker: Teller
      english: Large checks can take up to five business days to clear.
      korean: 금액이 큰 수표는 처리되는 데 영업일로 5일까지 걸릴 수 있어요.
      notes:
        - phrase: business days
          meaning: 영업일
          explanation: 주말과 공휴일을 뺀 날이에요. 은행 업무와 배송 안내에 자주 나와요.
    - id: s-5618-02
      speaker: Emilio
      english: Then I'd better ask my landlord to wait until next week.
      korean: 그럼 집주인한테 다음 주까지 기다려 달라고 해야겠네요.

- id: d-5619
  level: B1
  topic: Money
  title: Two hundred dollars of game coins
  voices: { Mom: female, Dylan: male }
  sentences:
    - id: s-5619-00
      speaker: Mom
      english: Dylan, do you know anything about these charges on my card?
      korean: 딜런, 엄마 카드에 찍힌 이 결제들에 대해 아는 거 있니?
    - id: s-5619-01
      speaker: Mom
      english: There are eleven of them, and they're all from your dragon game.
      korean: 열한 건인데 전부 네가 하는 용 게임에서 나온 거야.
    - id: s-5619-02
      speaker: Dylan
      english: I only bought gold coins, and I didn't think they cost real money.
      korean: 금화만 샀어요. 진짜 돈이 드는 줄은 몰랐어요.
    - id: s-5619-03
      speaker: Mom
      english: Look at me and tell me that again.
      korean: 엄마 눈 보고 다시 말해 봐.
    - id: s-5619-04
      speaker: Dylan
      english: Okay, I knew, but I lost track of how much I was spending.
      korean: 알았어요, 알긴 했는데 얼마나 쓰고 있는지 감을 잃었어요.
      notes:
        - phrase: lost track of
          meaning: ~을 파악하지 못하게 됐다
          explanation: 돈이나 시간이 얼마나 갔는지 놓쳤을 때 써요. 반대는 keep track of예요.
    - id: s-5619-05
      speaker: Mom
      english: You ran up a bill of two hundred dollars in one weekend.
      korean: 주말 이틀 만에 200달러어치를 긁었어.
      notes:
        - phrase: ran up a bill
          meaning: 청구액을 잔뜩 불렸다
          explanation: 짧은 기간에 많이 써서 낼 돈이 쌓였다는 뜻이에요.
    - id: s-5619-06
      speaker: Mom
      english: That's what we spend on groceries in a week.
      korean: 그건 우리 집 일주일 치 장 보는 돈이야.
    - id: s-5619-07
      speaker: Dylan
      english: I'm really sorry. Can you take it out of my allowance?
      korean: 정말 죄송해요. 제 용돈에서 빼시면 안 돼요?
    - id: s-5619-08
      speaker: Mom
      english: Half of it, and you can work off the rest in the yard.
      korean: 절반은 그렇게 하고 나머지는 마당 일로 갚아.
      notes:
        - phrase: work off
          meaning: 일해서 갚다
          explanation: 돈 대신 노동으로 빚을 없앤다는 뜻이에요.
    - id: s-5619-09
      speaker: Dylan
      english: All right, I'll start on the leaves after lunch.
      korean: 알겠어요, 점심 먹고 낙엽부터 치울게요.

- id: d-5620
  level: B1
  topic: Money
  title: An allowance for my parents
  voices: { Craig: male, Soyeon: female }
  sentences:
    - id: s-5620-00
      speaker: Craig
      english: I saw a line in our budget that just says parents.
      korean: 우리 예산표에 그냥 부모님이라고만 적힌 항목이 있던데.
    - id: s-5620-01
      speaker: Soyeon
      english: I've sent them three hundred a month ever since I got my first job.
      korean: 첫 직장을 구한 뒤로 줄곧 한 달에 300달러씩 보내 드렸어.
      notes:
        - phrase: ever since
          meaning: ~한 뒤로 줄곧
          explanation: since를 강조한 말로, 주로 현재완료와 함께 써요.
    - id: s-5620-02
      speaker: Craig
      english: Are they having trouble making ends meet?
      korean: 생활비가 모자라서 힘드신 거야?
      notes:
        - phrase: making ends meet
          meaning: 수입으로 겨우 살림을 꾸리는 것
          explanation: have trouble이나 struggle과 함께 형편이 어렵다는 뜻으로 자주 써요.
    - id: s-5620-03
      speaker: Soyeon
      english: Not at all. In Korea, it's a common way to say thank you.
      korean: 전혀 아니야. 한국에서는 감사를 표현하는 흔한 방법이야.
    - id: s-5620-04
      speaker: Craig
      english: If I sent my dad money, he'd be offended.
      korean: 내가 우리 아빠한테 돈을 보내면 기분 나빠하실걸.
    - id: s-5620-05
      speaker: Soyeon
      english: Mine brag about it to all their friends.
      korean: 우리 부모님은 친구분들한테 다 자랑하셔.
      notes:
        - phrase: brag about
          meaning: ~을 자랑하다
          explanation: 남에게 말로 뽐낸다는 뜻이에요. 속으로 뿌듯한 것은 be proud of예요.
    - id: s-5620-06
      speaker: Soyeon
      english: Does it bother you, now that we share our money?
      korean: 이제 돈을 같이 관리하니까 그게 신경 쓰여?
    - id: s-5620-07
      speaker: Craig
      english: No, I just wanted to understand it.
      korean: 아니, 그냥 이해하고 싶었어.
    - id: s-5620-08
      speaker: Craig
      english: Let's keep it, and set the same amount aside for visiting my parents.
      korean: 그건 그대로 두고 우리 부모님 뵈러 가는 데도 같은 금액을 떼어 두자.

- id: d-5621
  level: B1
  topic: Money
  title: A shoebox full of receipts
  voices: { Accountant: female, Floyd: male }
  sentences:
    - id: s-5621-00
      speaker: Accountant
      english: Have you kept a record of your business expenses this year?
      korean: 올해 사업 경비는 기록해 두셨어요?
      notes:
        - phrase: business expenses
          meaning: 사업 경비
          explanation: 쓴 돈의 항목들을 말할 때 expense는 보통 복수형으로 써요.
    - id: s-5621-01
      speaker: Floyd
      english: Every receipt is in this shoebox, except the ones that went through the wash.
      korean: 세탁기에 돌린 것만 빼고 영수증은 전부 이 신발 상자에 있어요.
    - id: s-5621-02
      speaker: Accountant
      english: I can sort them for you, but I charge by the hour.
      korean: 제가 정리해 드릴 수는 있는데 비용은 시간당으로 받아요.
      notes:
        - phrase: by the hour
          meaning: 시간 단위로
          explanation: 계산 단위를 말할 때 by the를 써요. by the pound는 파운드 단위예요.
    - id: s-5621-03
      speaker: Floyd
      english: In that case, I'll take my shoebox home and see you on Monday.
      korean: 그렇다면 신발 상자는 집에 가져가고 월요일에 뵐게요.

- id: d-5622
  level: B1
  topic: Money
  title: Checking my stock every five minutes
  voices: { Hailey: female, Jinwoo: male }
  sentences:
    - id: s-5622-00
      speaker: Hailey
      english: You've looked at your phone ten times since we sat down.
      korean: 너 우리 앉은 뒤로 휴대폰을 열 번은 봤어.
    - id: s-5622-01
      speaker: Jinwoo
      english: Sorry, I bought my first stock on Monday, and it's down three percent.
      korean: 미안, 월요일에 처음으로 주식을 샀는데 3퍼센트 떨어졌어.
      notes:
        - phrase: down three percent
          meaning: 3퍼센트 떨어진
          explanation: be동사 뒤에 up이나 down과 수치만 붙여 등락을 말할 수 있어요.
    - id: s-5622-02
      speaker: Hailey
      english: How much of your savings did you put into it?
      korean: 저축한 돈 중에 얼마나 거기 넣었는데?
    - id: s-5622-03
      speaker: Jinwoo
      english: Pretty much all of it, which got me forty shares.
      korean: 거의 전부 넣어서 40주 샀어.
      notes:
        - phrase: shares
          meaning: 주(주식의 단위)
          explanation: 종목은 stock, 그 종목을 몇 주 가졌는지는 share로 세요.
    - id: s-5622-04
      speaker: Hailey
      english: No wonder you can't relax. What does the company make?
      korean: 그러니 마음이 안 놓이지. 뭐 만드는 회사야?
    - id: s-5622-05
      speaker: Jinwoo
      english: Something to do with batteries, according to a guy at my gym.
      korean: 헬스장에서 만난 사람 말로는 배터리랑 관련된 거래.
    - id: s-5622-06
      speaker: Hailey
      english: It might do well, but you've put all your eggs in one basket.
      korean: 잘될 수도 있지만 넌 한 군데에 전부 건 거야.
      notes:
        - phrase: in one basket
          meaning: 한 바구니에
          explanation: put all your eggs와 함께 써서 한 곳에 모든 것을 거는 위험을 말해요.
    - id: s-5622-07
      speaker: Jinwoo
      english: And I need that money for an apartment in September.
      korean: 게다가 9월에 집 구할 때 그 돈이 필요해.
    - id: s-5622-08
      speaker: Hailey
      english: Personally, I never invest anything I'll need within a few years.
      korean: 나는 몇 년 안에 쓸 돈은 절대 투자 안 해.
    - id: s-5622-09
      speaker: Jinwoo
      english: You're right. I'll keep five shares and sell the rest tomorrow.
      korean: 네 말이 맞다. 다섯 주만 남기고 나머지는 내일 팔게.

- id: d-5623
  level: B1
  topic: Money
  title: Should we combine our money?
  voices: { Valerie: female, Antonio: male }
  sentences:
    - id: s-5623-00
      speaker: Antonio
      english: Now that we're married, should we open a joint account?
      korean: 이제 결혼도 했으니 공동 계좌를 만들까?
      notes:
        - phrase: joint account
          meaning: 공동 명의 계좌
          explanation: 두 사람이 똑같이 입출금할 수 있는 계좌로, 미국 부부 사이에 흔해요.
    - id: s-5623-01
      speaker: Valerie
      english: I've been thinking about it, but I have mixed feelings.
      korean: 생각은 해 봤는데 마음이 반반이야.
      notes:
        - phrase: mixed feelings
          meaning: 복잡한 심정
          explanation: 좋은 마음과 꺼려지는 마음이 함께 있을 때 써요.
    - id: s-5623-02
      speaker: Antonio
      english: I'm just tired of sending you half of every grocery bill.
      korean: 장 볼 때마다 절반씩 보내는 게 지겨워서 그래.
    - id: s-5623-03
      speaker: Valerie
      english: Me too, but I've had my own account since I was sixteen.
      korean: 나도 그래. 근데 난 열여섯 살 때부터 내 계좌가 있었어.
    - id: s-5623-04
      speaker: Antonio
      english: What exactly are you worried about?
      korean: 정확히 뭐가 걱정되는데?
    - id: s-5623-05
      speaker: Valerie
      english: My mom had to ask my dad every time she wanted a haircut.
      korean: 우리 엄마는 머리 자르고 싶을 때마다 아빠한테 물어봐야 했거든.
    - id: s-5623-06
      speaker: Valerie
      english: I promised myself I'd never have to explain what I buy.
      korean: 내가 뭘 사는지 설명하며 살지는 않겠다고 다짐했어.
    - id: s-5623-07
      speaker: Antonio
      english: I didn't know that, and I wouldn't want it either.
      korean: 그건 몰랐네. 나도 그런 건 원하지 않아.
    - id: s-5623-08
      speaker: Antonio
      english: What if we shared one account for bills and kept our own as well?
      korean: 공과금용 계좌 하나는 같이 쓰고 각자 계좌도 그대로 두면 어때?
    - id: s-5623-09
      speaker: Valerie
      english: I like that. Would we each put in the same amount?
      korean: 그거 좋다. 각자 같은 금액을 넣는 거야?
    - id: s-5623-10
      speaker: Antonio
      english: You make more than I do, so that would leave me with almost nothing.
      korean: 자기가 나보다 많이 버니까 그러면 난 남는 게 거의 없어.
      notes:
        - phrase: leave me with
          meaning: 나에게 ~만 남기다
          explanation: 어떤 일의 결과로 내게 남는 것을 with 뒤에 말해요.
    - id: s-5623-11
      speaker: Valerie
      english: Then let's each put in seventy percent of our income.
      korean: 그럼 각자 수입의 70퍼센트씩 넣자.
    - id: s-5623-12
      speaker: Antonio
      english: And the rest is ours to spend, no questions asked?
      korean: 나머지는 서로 아무것도 안 묻고 각자 쓰는 거고?
      notes:
        - phrase: no questions asked
          meaning: 아무것도 따지지 않고
          explanation: 이유를 설명할 필요가 없다는 조건을 문장 끝에 덧붙여요.
    - id: s-5623-13
      speaker: Valerie
      english: Yes, but we should talk before any big purchase from the shared account.
      korean: 응, 대신 공동 계좌로 큰 걸 살 때는 먼저 상의하자.
    - id: s-5623-14
      speaker: Antonio
      english: Let's say anything over two hundred dollars.
      korean: 200달러 넘는 건 전부 그렇게 하기로 하자.
    - id: s-5623-15
      speaker: Valerie
      english: That sounds reasonable, and we can change it if it doesn't work out.
      korean: 그 정도면 괜찮네. 잘 안 되면 바꾸면 되고.
      notes:
        - phrase: work out
          meaning: 잘 풀리다
          explanation: 계획이 주어일 때는 운동이 아니라 결과가 좋다는 뜻이에요.
    - id: s-5623-16
      speaker: Antonio
      english: I'll make an appointment at the bank for Saturday morning.
      korean: 토요일 오전으로 은행 예약을 잡아 놓을게.

- id: d-5624
  level: B1
  topic: Money
  title: Cash back at the register
  voices: { Cashier: male, Haerin: female }
  sentences:
    - id: s-5624-00
      speaker: Cashier
      english: Since you're paying with debit, would you like any cash back?
      korean: 체크 카드로 결제하시는데 현금 인출도 해 드릴까요?
      notes:
        - phrase: cash back
          meaning: 계산대에서 받는 현금 인출
          explanation: 미국 마트에서는 물건값에 얹어 결제하고 그만큼 현금으로 받아요. 적립 혜택을 뜻할 때와 구별하세요.
    - id: s-5624-01
      speaker: Haerin
      english: Of course I would! Is it some kind of special event?
      korean: 당연히 좋죠! 무슨 특별 행사예요?
    - id: s-5624-02
      speaker: Cashier
      english: Sorry, it comes out of your own account, just like at an ATM.
      korean: 죄송하지만 현금 인출기처럼 손님 계좌에서 나가는 돈이에요.
    - id: s-5624-03
      speaker: Haerin
      english: Oh, that's much less exciting, so no, thank you.
      korean: 아, 그럼 별로 신날 게 없네요. 괜찮아요.

- id: d-5625
  level: B1
  topic: Money
  title: Closing an account before I move
  voices: { Banker: female, Tobin: male }
  sentences:
    - id: s-5625-00
      speaker: Tobin
      english: I'd like to close my account, because I'm moving abroad next month.
      korean: 다음 달에 해외로 이사해서 계좌를 해지하고 싶어요.
      notes:
        - phrase: close my account
          meaning: 계좌를 해지하다
          explanation: 계좌는 open으로 만들고 close로 없애요. 구독 해지에는 cancel을 써요.
    - id: s-5625-01
      speaker: Banker
      english: We're sorry to see you go. Are you expecting any more deposits?
      korean: 떠나신다니 아쉽네요. 앞으로 더 입금될 돈이 있으세요?
    - id: s-5625-02
      speaker: Tobin
      english: My last paycheck has already come in, so I don't think so.
      korean: 마지막 월급은 이미 들어와서 없을 것 같아요.
    - id: s-5625-03
      speaker: Banker
      english: What about the security deposit on your apartment?
      korean: 사시던 집 보증금은요?
      notes:
        - phrase: security deposit
          meaning: 임대 보증금
          explanation: 미국에서는 보통 월세 한두 달 치이고, 이사 나간 뒤에 돌려받아요.
    - id: s-5625-04
      speaker: Tobin
      english: I completely forgot about that, and it won't come until I've left.
      korean: 그걸 완전히 잊고 있었네요. 그건 제가 떠난 뒤에나 들어와요.
    - id: s-5625-05
      speaker: Banker
      english: If the account's closed, the payment will just bounce back.
      korean: 계좌가 해지돼 있으면 그 돈은 그냥 되돌아가요.
    - id: s-5625-06
      speaker: Tobin
      english: Will I be charged anything if I leave it open for a while?
      korean: 한동안 그대로 두면 비용이 나가나요?
    - id: s-5625-07
      speaker: Banker
      english: Not if you keep a minimum balance of a hundred dollars.
      korean: 최소 잔액 100달러만 유지하시면 안 나가요.
      notes:
        - phrase: minimum balance
          meaning: 최소 잔액
          explanation: 미국 은행은 잔액이 기준 아래로 내려가면 월 수수료를 받는 경우가 많아요.
    - id: s-5625-08
      speaker: Tobin
      english: Then I'll leave that much in and close it online in June.
      spoken: Then I'll leave that much in and cloze it online in June.
      korean: 그럼 그만큼만 남겨 두고 6월에 온라인으로 해지할게요.

- id: d-5626
  level: B1
  topic: Money
  title: The last student loan payment
  voices: { Monique: female, Ezra: male }
  sentences:
    - id: s-5626-00
      speaker: Monique
      english: Come over here, because I want you to watch me press this button.
      korean: 이리 와 봐. 내가 이 버튼 누르는 걸 봐 줬으면 해.
    - id: s-5626-01
      speaker: Ezra
      english: Is that what I think it is?
      korean: 그거 내가 생각하는 그거야?
    - id: s-5626-02
      speaker: Monique
      english: It's the very last payment on my student loans.
      korean: 내 학자금 대출의 진짜 마지막 상환금이야.
      notes:
        - phrase: the very last
          meaning: 맨 마지막의
          explanation: very가 last나 first 앞에 오면 '맨, 바로'라는 강조가 돼요.
    - id: s-5626-03
      speaker: Ezra
      english: How long have you been paying them back?
      korean: 갚은 지 얼마나 됐지?
    - id: s-5626-04
      speaker: Monique
      english: Eleven years, and I took them out when I was only eighteen.
      korean: 11년. 대출받았을 땐 겨우 열여덟이었어.
      notes:
        - phrase: took them out
          meaning: 대출을 받았다
          explanation: 대출을 받는 것은 take out a loan이라고 해요.
    - id: s-5626-05
      speaker: Ezra
      english: I remember when you were working weekends just to keep up.
      korean: 네가 안 밀리려고 주말에도 일하던 거 기억난다.
    - id: s-5626-06
      speaker: Monique
      english: There, it's done. I don't owe anybody anything.
      korean: 자, 끝났다. 이제 아무한테도 빚이 없어.
    - id: s-5626-07
      speaker: Ezra
      english: How does it feel to be debt-free?
      korean: 빚 없는 기분이 어때?
      notes:
        - phrase: debt-free
          meaning: 빚이 없는
          explanation: 명사 뒤의 free는 공짜가 아니라 그것이 없다는 뜻이에요. sugar-free와 같은 구조예요.
    - id: s-5626-08
      speaker: Monique
      english: I thought I'd want to scream, but I just want to call my mom.
      korean: 소리 지르고 싶을 줄 알았는데 그냥 엄마한테 전화하고 싶어.

- id: d-5627
  level: B1
  topic: Money
  title: My card was frozen on vacation
  voices: { Agent: male, Lydia: female }
  sentences:
    - id: s-5627-00
      speaker: Lydia
      english: My card has been declined three times since I landed in Mexico.
      korean: 멕시코에 도착한 뒤로 카드가 세 번이나 거절됐어요.
      notes:
        - phrase: declined
          meaning: 승인이 거절된
          explanation: 카드 결제가 안 될 때 단말기와 은행에서 쓰는 공식 표현이에요.
    - id: s-5627-01
      speaker: Agent
      english: We froze it because we noticed some unusual activity.
      korean: 평소와 다른 거래가 확인돼서 저희가 일시 정지했습니다.
      notes:
        - phrase: unusual activity
          meaning: 이상 거래
          explanation: 은행이 부정 사용이 의심된다는 말을 돌려서 할 때 써요.
    - id: s-5627-02
      speaker: Lydia
      english: The unusual activity is that I'm finally taking a vacation.
      korean: 그 평소와 다른 일이란 게 제가 드디어 휴가를 온 거예요.
    - id: s-5627-03
      speaker: Agent
      english: Did you try to pay for a diving lesson at ten this morning?
      korean: 오늘 아침 10시에 다이빙 강습을 결제하려고 하셨나요?
    - id: s-5627-04
      speaker: Lydia
      english: Yes, and before that, a taxi and a very large hat.
      korean: 네, 그 전에는 택시비랑 아주 큰 모자도요.
    - id: s-5627-05
      speaker: Agent
      english: That matches what I have, so I've removed the block.
      korean: 기록과 일치해서 정지를 풀어 드렸습니다.
    - id: s-5627-06
      speaker: Lydia
      english: How can I keep this from happening again tomorrow?
      korean: 내일 또 이러지 않게 하려면 어떻게 해야 하죠?
      notes:
        - phrase: keep this from happening
          meaning: 이런 일이 생기지 않게 하다
          explanation: keep 뒤에 대상과 from, ing형을 이어 쓰면 막는다는 뜻이 돼요.
    - id: s-5627-07
      speaker: Agent
      english: If you give me your return date, I'll add it to your account.
      korean: 귀국 날짜를 알려 주시면 고객 정보에 등록해 두겠습니다.
    - id: s-5627-08
      speaker: Lydia
      english: I'll be here until the nineteenth.
      korean: 19일까지 여기 있을 거예요.

- id: d-5628
  level: B1
  topic: Money
  title: Are Grandpa's coins worth anything?
  voices: { Dealer: male-2, Kelsey: female, Brandon: male }
  sentences:
    - id: s-5628-00
      speaker: Kelsey
      english: Our grandfather left us these coins, and we'd like to find out what they're worth.
      korean: 할아버지가 이 동전들을 남겨 주셨는데 감정을 받아 보고 싶어요.
      notes:
        - phrase: left us
          meaning: 우리에게 남겨 주셨다
          explanation: leave 뒤에 사람과 물건을 차례로 쓰면 유산으로 물려준다는 뜻이 돼요.
    - id: s-5628-01
      speaker: Brandon
      english: I read online that one of them could be worth a fortune.
      korean: 그중 하나는 엄청 비쌀 수도 있다고 인터넷에서 봤어요.
      notes:
        - phrase: a fortune
          meaning: 거금
          explanation: 행운이 아니라 아주 큰돈이라는 뜻이에요. cost a fortune도 자주 써요.
    - id: s-5628-02
      speaker: Dealer
      english: That's true of the rare version, but yours is the common one.
      korean: 희귀한 종류는 그런데 가져오신 건 흔한 쪽이에요.
    - id: s-5628-03
      speaker: Brandon
      english: So how much is the whole collection worth?
      korean: 그럼 전부 합치면 얼마나 돼요?
    - id: s-5628-04
      speaker: Dealer
      english: Most are only worth face value, so I'd say about ninety dollars.
      korean: 대부분 액면가밖에 안 돼서 90달러쯤 되겠네요.
      notes:
        - phrase: face value
          meaning: 액면가
          explanation: 돈이나 표에 적힌 그대로의 금액이에요.
    - id: s-5628-05
      speaker: Dealer
      english: It's interesting that he wrote a date and a place on each envelope.
      korean: 봉투마다 날짜와 장소를 적어 두신 게 흥미롭네요.
    - id: s-5628-06
      speaker: Kelsey
      english: Wait, this is the day I was born, and that's the hospital.
      korean: 잠깐만요, 이건 제가 태어난 날이고 저건 그 병원이에요.
    - id: s-5628-07
      speaker: Brandon
      english: Kelsey, he must have saved one from every important day.
      korean: 켈시, 중요한 날마다 하나씩 모아 두셨나 봐.
    - id: s-5628-08
      speaker: Kelsey
      english: Thank you for your time, but we won't be selling them.
      korean: 시간 내 주셔서 감사하지만 이건 팔지 않을게요.

- id: d-5629
  level: B1
  topic: Money
  title: Can I get this reimbursed?
  voices: { Perry: male, Treasurer: female }
  sentences:
    - id: s-5629-00
      speaker: Perry
      english: I paid for the team's uniforms myself, so how do I get reimbursed?
      korean: 팀 유니폼을 제 돈으로 샀는데 어떻게 정산받나요?
      notes:
        - phrase: get reimbursed
          meaning: 먼저 낸 돈을 돌려받다
          explanation: 단체 대신 쓴 돈을 받는 것이에요. 가게에서 받는 환불인 refund와 달라요.
    - id: s-5629-01
      speaker: Treasurer
      english: Send me a photo of the receipt, and you'll have it by Friday.
      korean: 영수증 사진을 보내 주시면 금요일까지 받으실 거예요.

- id: d-5630
  level: B1
  topic: Money
  title: Fighting over the check
  voices: { Uncle Min: male, Rebecca: female }
  sentences:
    - id: s-5630-00
      speaker: Rebecca
      english: Put your wallet away, Uncle Min, because it's my turn to pay.
      korean: 지갑 넣으세요, 삼촌. 이번엔 제가 낼 차례예요.
    - id: s-5630-01
      speaker: Uncle Min
      english: I've never let a niece pay for dinner, and I won't start now.
      korean: 조카한테 저녁값 내게 한 적 없고 이제 와서 그럴 생각도 없다.
    - id: s-5630-02
      speaker: Rebecca
      english: You've picked up the tab for twenty-six years, and I have a job now.
      korean: 26년 동안 삼촌이 계산하셨잖아요. 저도 이제 직장이 있어요.
      notes:
        - phrase: picked up the tab
          meaning: 계산을 맡았다
          explanation: tab은 식당이나 술집의 계산서예요. 다른 사람 몫까지 낸다는 뜻이에요.
    - id: s-5630-03
      speaker: Uncle Min
      english: You should be saving that money for a rainy day.
      korean: 그 돈은 만일을 대비해서 모아 둬야지.
      notes:
        - phrase: for a rainy day
          meaning: 만일에 대비해
          explanation: 날씨가 아니라 형편이 어려워질 때를 가리켜요.
    - id: s-5630-04
      speaker: Uncle Min
      english: Now where's our server? She hasn't brought the check yet.
      korean: 그런데 직원은 어디 갔지? 아직 계산서를 안 가져왔네.
    - id: s-5630-05
      speaker: Rebecca
      english: She isn't going to, because I paid when I went to the restroom.
      korean: 안 가져올 거예요. 제가 화장실 갈 때 계산했거든요.
    - id: s-5630-06
      speaker: Uncle Min
      english: You beat me to it! Who taught you a trick like that?
      korean: 선수를 쳤구나! 그런 수는 누구한테 배웠니?
      notes:
        - phrase: beat me to it
          meaning: 나보다 먼저 해 버렸다
          explanation: 내가 하려던 일을 상대가 한발 앞서 했을 때 써요.
    - id: s-5630-07
      speaker: Rebecca
      english: I've watched you do it to Dad all my life.
      korean: 삼촌이 아빠한테 그러시는 걸 평생 봤는걸요.

- id: d-5631
  level: B1
  topic: Money
  title: Leftover euros
  voices: { Teller: male, Whitney: female }
  sentences:
    - id: s-5631-00
      speaker: Whitney
      english: I have some euros left over from my trip, including a lot of coins.
      korean: 여행하고 남은 유로가 좀 있는데 동전도 많아요.
      notes:
        - phrase: left over
          meaning: 쓰고 남은
          explanation: 돈이나 재료가 남았을 때 써요. 한 단어 leftovers는 남은 음식이에요.
    - id: s-5631-01
      speaker: Teller
      english: I can buy back the bills, but we don't accept foreign coins.
      korean: 지폐는 다시 바꿔 드릴 수 있는데 외국 동전은 받지 않아요.
    - id: s-5631-02
      speaker: Whitney
      english: Then I'll just exchange the bills and give the coins to my nephew.
      korean: 그럼 지폐만 바꾸고 동전은 조카한테 줄게요.

- id: d-5632
  level: B1
  topic: Money
  title: Asking for an advance
  voices: { Omar: male, Boss: female }
  sentences:
    - id: s-5632-00
      speaker: Omar
      english: Could I talk to you in private?
      korean: 따로 말씀 좀 드릴 수 있을까요?
    - id: s-5632-01
      speaker: Boss
      english: Sure, close the door. What's going on?
      korean: 그럼요, 문 닫으세요. 무슨 일이에요?
    - id: s-5632-02
      speaker: Omar
      english: I was wondering if I could get an advance.
      korean: 혹시 가불을 받을 수 있을까 해서요.
      notes:
        - phrase: an advance
          meaning: 가불
          explanation: 앞으로 받을 급여의 일부를 미리 받는 돈이에요. advance on my pay라고도 해요.
    - id: s-5632-03
      speaker: Omar
      english: My heater broke, and I can't cover the repair.
      korean: 난방기가 고장 났는데 수리비를 감당할 수가 없어요.
    - id: s-5632-04
      speaker: Boss
      english: How much are we talking about?
      korean: 얼마 정도를 말하는 거예요?
    - id: s-5632-05
      speaker: Omar
      english: Three hundred would get me through the month.
      korean: 300달러면 이번 달은 넘길 수 있어요.
      notes:
        - phrase: get me through
          meaning: ~을 버티게 해 주다
          explanation: 돈이나 도움을 주어로 하고 뒤에 힘든 기간을 붙여요.
    - id: s-5632-06
      speaker: Boss
      english: It would come out of your next paycheck.
      korean: 그 돈은 다음 급여에서 빠지게 돼요.
    - id: s-5632-07
      speaker: Omar
      english: Could we spread it over two instead?
      korean: 대신 두 번에 나눠서 뺄 수 있을까요?
    - id: s-5632-08
      speaker: Boss
      english: That's fine, as long as we put it in writing.
      korean: 서면으로 남기기만 하면 괜찮아요.
      notes:
        - phrase: put it in writing
          meaning: 서면으로 남기다
          explanation: 말로 한 약속을 나중에 확인할 수 있게 문서로 만든다는 뜻이에요.
    - id: s-5632-09
      speaker: Omar
      english: Of course. When would I get the money?
      korean: 물론이죠. 돈은 언제 받게 될까요?
    - id: s-5632-10
      speaker: Boss
      english: It'll be in your account tomorrow morning.
      korean: 내일 아침에 계좌에 들어가 있을 거예요.
    - id: s-5632-11
      speaker: Omar
      english: Then I'll call the repair shop right now.
      korean: 그럼 지금 바로 수리 업체에 전화할게요.
