- id: d-5700
  level: B2
  topic: Money
  title: Fixed rate or adjustable?
  voices: { Broker: male, Nadia: female }
  sentences:
    - id: s-5700-00
      speaker: Nadia
      english: The adjustable mortgage is almost a full point cheaper, so what's the catch?
      korean: 변동 금리 주택 담보 대출이 거의 1퍼센트포인트나 싼데 함정이 뭐죠?
      notes:
        - phrase: what's the catch
          meaning: 숨은 조건이 뭐예요?
          explanation: 제안이 너무 좋아 보여서 불리한 점이 있을 거라고 의심할 때 써요.
    - id: s-5700-01
      speaker: Broker
      english: The rate only holds for five years, and after that it follows the market.
      korean: 그 금리는 5년만 유지되고 그 뒤로는 시장 금리를 따라갑니다.
    - id: s-5700-02
      speaker: Nadia
      english: Couldn't I simply refinance if rates looked like they were about to climb?
      korean: 금리가 오를 것 같으면 그냥 대출을 갈아타면 되지 않나요?
      notes:
        - phrase: refinance
          meaning: 대출을 갈아타다
          explanation: 조건이 더 나은 새 대출을 받아 기존 대출을 갚는 것을 말해요.
    - id: s-5700-03
      speaker: Broker
      english: In theory, yes, but that assumes your income and the home's value hold up.
      korean: 이론상으로는 그렇지만 소득과 집값이 유지된다는 전제가 있어야죠.
    - id: s-5700-04
      speaker: Nadia
      english: What would my monthly payment be in the worst-case scenario?
      korean: 최악의 경우에는 월 상환액이 얼마가 되나요?
    - id: s-5700-05
      speaker: Broker
      english: Roughly nine hundred dollars higher, which only matters if you're still living there.
      korean: 900달러쯤 늘어나는데 그때도 그 집에 사실 경우에만 문제가 됩니다.
    - id: s-5700-06
      speaker: Nadia
      english: We're planning to stay until the kids finish school, and that would stretch us thin.
      korean: 애들이 학교를 마칠 때까지 살 계획이라 그러면 너무 빠듯해지겠네요.
    - id: s-5700-07
      speaker: Broker
      english: Then you might think of the higher rate as the price of predictability.
      korean: 그럼 금리를 더 내는 건 불확실성을 없애는 값이라고 생각하셔도 되겠네요.
    - id: s-5700-08
      speaker: Nadia
      english: I'd rather know where I stand, so let's lock in the fixed rate.
      korean: 상황이 확실한 게 나으니까 고정 금리로 확정할게요.
      notes:
        - phrase: lock in
          meaning: (금리, 가격을) 확정해 두다
          explanation: 나중에 시장이 변해도 지금 조건이 유지되게 묶어 둔다는 뜻이에요.

- id: d-5701
  level: B2
  topic: Money
  title: A raise and a higher tax bracket
  voices: { Duncan: male, Hyewon: female }
  sentences:
    - id: s-5701-00
      speaker: Duncan
      english: I'm tempted to turn down the raise, since it'd push me into a higher tax bracket.
      korean: 세율 구간이 올라갈 테니까 연봉 인상을 거절할까 싶어.
      notes:
        - phrase: tax bracket
          meaning: 과세 구간
          explanation: 같은 세율이 적용되는 소득 범위예요. age bracket은 연령대를 뜻해요.
    - id: s-5701-01
      speaker: Hyewon
      english: That's a common misconception, because the higher rate only applies to the portion above the line.
      korean: 그거 흔한 오해야. 높은 세율은 기준을 넘는 부분에만 적용되거든.
    - id: s-5701-02
      speaker: Duncan
      english: So I'd still come out ahead, even after the extra tax?
      korean: 그럼 세금을 더 내도 여전히 나한테 이득이라는 거야?
      notes:
        - phrase: come out ahead
          meaning: 따져 보면 이득이다
          explanation: 얻는 것과 잃는 것을 모두 계산한 결과가 플러스라는 뜻이에요.
    - id: s-5701-03
      speaker: Hyewon
      english: You would, so go accept it before the end of the day.
      korean: 그렇다니까. 그러니 오늘 안에 가서 받겠다고 해.

- id: d-5702
  level: B2
  topic: Money
  title: Can we afford to retire?
  voices: { Planner: male-2, Judith: female, Howard: male }
  sentences:
    - id: s-5702-00
      speaker: Planner
      english: I've gone through everything you sent, but first tell me what you're hoping for.
      korean: 보내 주신 자료는 다 검토했는데 먼저 뭘 바라시는지부터 말씀해 주세요.
    - id: s-5702-01
      speaker: Howard
      english: I turn sixty-two in March, and I'd like that to be my last day of work.
      korean: 3월에 예순둘이 되는데 그날을 마지막 출근일로 하고 싶습니다.
    - id: s-5702-02
      speaker: Judith
      english: And I lie awake at night worrying that we'll outlive our savings.
      korean: 저는 죽기 전에 저축이 바닥날까 봐 밤에 잠을 못 자고요.
      notes:
        - phrase: outlive our savings
          meaning: 저축보다 오래 살다
          explanation: 동사 앞의 out은 '~보다 더'라는 뜻이에요. 노후 자금이 먼저 떨어지는 상황을 말해요.
    - id: s-5702-03
      speaker: Planner
      english: Well, you've built up a respectable nest egg of about seven hundred thousand.
      korean: 음, 두 분은 70만 달러 정도의 적지 않은 노후 자금을 모으셨어요.
      notes:
        - phrase: nest egg
          meaning: 노후 등을 위해 모은 목돈
          explanation: 닭이 알을 더 낳도록 둥지에 넣어 두던 알에서 온 말이에요.
    - id: s-5702-04
      speaker: Howard
      english: You see, Judith? I've been telling you we have nothing to worry about.
      korean: 거봐, 주디스. 걱정할 것 없다고 내가 계속 말했잖아.
    - id: s-5702-05
      speaker: Planner
      english: I wouldn't go quite that far, because it may have to last thirty years.
      korean: 그 돈으로 30년을 버텨야 할 수도 있어서 그렇게까지 말씀드리긴 어렵습니다.
    - id: s-5702-06
      speaker: Planner
      english: Could you give me a ballpark figure for what you spend in a year?
      korean: 1년에 얼마나 쓰시는지 대략적인 금액을 말씀해 주시겠어요?
      notes:
        - phrase: a ballpark figure
          meaning: 대략적인 수치
          explanation: 정확하지 않아도 좋으니 어림잡은 숫자를 달라고 할 때 써요.
    - id: s-5702-07
      speaker: Howard
      english: We're fairly simple people, so it can't be much more than fifty thousand.
      korean: 저희는 꽤 소박하게 살아서 5만 달러를 크게 넘지는 않을 겁니다.
    - id: s-5702-08
      speaker: Judith
      english: It was seventy-four last year, and I know because I'm the one who pays the bills.
      korean: 작년에 7만 4천이었어요. 돈 내는 사람이 저라서 알아요.
    - id: s-5702-09
      speaker: Planner
      english: If you both stopped in March, you'd fall short by about twelve thousand a year.
      korean: 두 분 다 3월에 그만두시면 1년에 1만 2천 달러쯤 모자랍니다.
      notes:
        - phrase: fall short by
          meaning: ~만큼 모자라다
          explanation: 모자란 양은 by로, 미치지 못한 목표는 of로 말해요.
    - id: s-5702-10
      speaker: Howard
      english: Couldn't we make up the difference by investing a little more aggressively?
      korean: 좀 더 공격적으로 투자해서 그 차이를 메울 수는 없나요?
    - id: s-5702-11
      speaker: Planner
      english: You could try, but a bad market early on would be very hard to recover from.
      korean: 해 보실 수는 있지만 초반에 시장이 나쁘면 회복하기가 아주 어렵습니다.
    - id: s-5702-12
      speaker: Judith
      english: And that's before we've even touched on health insurance, isn't it?
      korean: 그것도 건강 보험 얘기는 꺼내기도 전의 계산이죠?
      notes:
        - phrase: touched on
          meaning: 잠깐 언급했다
          explanation: 어떤 주제를 깊이 들어가지 않고 가볍게 다룬다는 뜻이에요.
    - id: s-5702-13
      speaker: Planner
      english: I'm afraid so, since you'd be buying your own until you turn sixty-five.
      korean: 안타깝지만 그렇습니다. 예순다섯까지는 직접 가입하셔야 하니까요.
    - id: s-5702-14
      speaker: Howard
      english: So the bottom line is that I'm chained to my desk until I drop.
      korean: 그러니까 결론은 제가 쓰러질 때까지 책상에 묶여 있어야 한다는 거군요.
      notes:
        - phrase: the bottom line
          meaning: 결론, 핵심
          explanation: 손익 계산서의 맨 아랫줄에서 온 말로, 긴 설명을 요약할 때 써요.
    - id: s-5702-15
      speaker: Planner
      english: Not at all, but may I ask why that particular date matters so much?
      korean: 전혀 아닙니다. 그런데 왜 꼭 그 날짜여야 하는지 여쭤봐도 될까요?
    - id: s-5702-16
      speaker: Howard
      english: My father scrimped and saved all his life and died eight months after retiring.
      korean: 아버지가 평생 아끼고 모으시다가 은퇴하고 여덟 달 만에 돌아가셨어요.
      notes:
        - phrase: scrimped and saved
          meaning: 허리띠를 졸라매고 모았다
          explanation: 두 동사가 짝을 이뤄 오랫동안 힘들게 절약했다는 느낌을 줘요.
    - id: s-5702-17
      speaker: Howard
      english: He never took a single one of the trips he'd been planning.
      korean: 계획하시던 여행은 단 한 번도 못 가 보셨죠.
    - id: s-5702-18
      speaker: Judith
      english: You never told me that's what this was about.
      korean: 그것 때문이라는 얘기는 한 번도 안 했잖아.
    - id: s-5702-19
      speaker: Howard
      english: I didn't think it would count for much against one of your spreadsheets.
      korean: 그 꼼꼼한 계산표 앞에서는 별 이유가 못 될 것 같았어.
    - id: s-5702-20
      speaker: Planner
      english: It counts for a great deal, and retirement doesn't have to be all or nothing.
      korean: 아주 중요한 이유입니다. 그리고 은퇴가 꼭 모 아니면 도일 필요는 없어요.
      notes:
        - phrase: all or nothing
          meaning: 전부 아니면 전무
          explanation: 중간 선택지가 없다고 보는 태도를 가리켜요.
    - id: s-5702-21
      speaker: Planner
      english: Would your firm consider keeping you on two or three days a week?
      korean: 회사에서 일주일에 이삼일만 계속 근무하게 해 줄 가능성이 있을까요?
    - id: s-5702-22
      speaker: Howard
      english: They've done it for a couple of others, benefits included, so possibly.
      korean: 복리 후생까지 유지하면서 그렇게 해 준 사람이 두어 명 있으니 가능할 수도 있어요.
    - id: s-5702-23
      speaker: Planner
      english: Three years of that would let your savings grow untouched and close most of the gap.
      spoken: Three years of that would let your savings grow untouched and cloze most of the gap.
      korean: 3년만 그렇게 하시면 저축은 손대지 않은 채 불어나고 부족분도 대부분 메워집니다.
    - id: s-5702-24
      speaker: Judith
      english: We could also downsize, since we're heating four bedrooms and sleeping in one.
      korean: 집을 줄일 수도 있어요. 침실 네 개를 난방하면서 하나에서만 자니까요.
      notes:
        - phrase: downsize
          meaning: 집을 줄여 이사하다
          explanation: 회사의 인원 감축뿐 아니라 더 작은 집으로 옮기는 것에도 써요.
    - id: s-5702-25
      speaker: Howard
      english: I always assumed you'd never be willing to part with that house.
      korean: 그 집은 절대 안 내놓겠다고 할 줄 알았는데.
      notes:
        - phrase: part with
          meaning: (아끼는 것을) 내놓다
          explanation: 정든 물건이나 돈을 아쉬워하며 넘긴다는 느낌이 있어요.
    - id: s-5702-26
      speaker: Judith
      english: I love the house, but I'd rather have you around while we're both healthy.
      korean: 집도 좋지만 우리 둘 다 건강할 때 같이 지내는 게 더 좋아.
    - id: s-5702-27
      speaker: Planner
      english: If you did both, there'd even be room for one major trip a year.
      korean: 두 가지를 다 하시면 1년에 한 번 큰 여행을 갈 여유도 생깁니다.
    - id: s-5702-28
      speaker: Howard
      english: Could the first one be this spring, or is that pushing it?
      korean: 첫 여행을 올봄에 가도 될까요, 아니면 그건 무리일까요?
      notes:
        - phrase: pushing it
          meaning: 욕심이 지나친
          explanation: 허용되는 선을 넘으려 한다는 뜻의 구어예요.
    - id: s-5702-29
      speaker: Planner
      english: Let me run the numbers again, but I don't see why not.
      korean: 계산을 다시 해 봐야겠지만 안 될 이유는 없어 보입니다.
      notes:
        - phrase: run the numbers
          meaning: 계산해 보다
          explanation: 계획이 금전적으로 가능한지 숫자를 넣어 따져 본다는 뜻이에요.
    - id: s-5702-30
      speaker: Judith
      english: Then talk to your boss on Monday, and I'll look for your father's old maps.
      korean: 그럼 월요일에 상사한테 얘기해 봐. 난 아버님 옛날 지도를 찾아볼게.
    - id: s-5702-31
      speaker: Howard
      english: They're in the attic, and he'd circled half of Portugal.
      korean: 다락에 있어. 포르투갈 절반에 동그라미를 쳐 놓으셨지.
    - id: s-5702-32
      speaker: Planner
      english: I'll have a revised plan ready for you both in two weeks.
      korean: 2주 뒤에 두 분께 수정한 계획을 준비해 드리겠습니다.

- id: d-5703
  level: B2
  topic: Money
  title: Will you cosign my loan?
  voices: { Marlon: male, Aunt Bea: female }
  sentences:
    - id: s-5703-00
      speaker: Marlon
      english: The bank will only approve my car loan if someone cosigns, but it's just a formality.
      korean: 누가 보증을 서야 은행이 자동차 대출을 승인해 준대요. 그냥 형식적인 거예요.
      notes:
        - phrase: cosigns
          meaning: 연대 보증을 서다
          explanation: 함께 서명한다는 뜻으로, 빌린 사람과 똑같이 갚을 책임을 지게 돼요.
    - id: s-5703-01
      speaker: Aunt Bea
      english: It's anything but a formality, since I'd be on the hook for the entire amount.
      korean: 형식적인 게 절대 아니지. 내가 전액을 책임지게 되는 건데.
      notes:
        - phrase: on the hook for
          meaning: ~을 물어낼 책임이 있는
          explanation: 낚싯바늘에 걸린 것처럼 비용 부담에서 빠져나올 수 없다는 뜻이에요.
    - id: s-5703-02
      speaker: Marlon
      english: Are you saying you don't trust me to keep up with the payments?
      korean: 제가 꼬박꼬박 갚을 거라고 못 믿으신다는 말씀이에요?
    - id: s-5703-03
      speaker: Aunt Bea
      english: I trust your intentions, but people get laid off and people get sick.
      korean: 네 마음은 믿지만 사람은 해고도 당하고 아프기도 하잖니.
    - id: s-5703-04
      speaker: Aunt Bea
      english: I did this for a friend once, and it cost me nine thousand dollars and the friendship.
      korean: 예전에 친구한테 해 줬다가 9천 달러도 잃고 친구도 잃었어.
    - id: s-5703-05
      speaker: Marlon
      english: I had no idea, but without a car I can't take the new job.
      korean: 그런 줄은 전혀 몰랐어요. 그런데 차가 없으면 새 직장에 다닐 수가 없어요.
    - id: s-5703-06
      speaker: Aunt Bea
      english: I'll give you two thousand toward a used one, with no strings attached.
      korean: 중고차 사는 데 보태라고 2천 달러를 아무 조건 없이 주마.
      notes:
        - phrase: no strings attached
          meaning: 아무 조건 없이
          explanation: 도움을 주면서 대가나 간섭이 따르지 않는다고 밝히는 말이에요.
    - id: s-5703-07
      speaker: Marlon
      english: You'd rather give money away than sign a piece of paper?
      korean: 종이 한 장에 서명하느니 돈을 그냥 주시겠다고요?
    - id: s-5703-08
      speaker: Aunt Bea
      english: Yes, because that's an amount I can lose without ever resenting you.
      korean: 그래, 그 정도는 없어져도 너를 원망하지 않을 금액이니까.

- id: d-5704
  level: B2
  topic: Money
  title: Twice the salary, nothing saved
  voices: { Celia: female, Darius: male }
  sentences:
    - id: s-5704-00
      speaker: Darius
      english: I earn twice what I did five years ago, yet I have nothing to show for it.
      korean: 5년 전보다 두 배를 버는데 남은 게 하나도 없어.
      notes:
        - phrase: nothing to show for it
          meaning: 그만큼의 성과가 없는
          explanation: 시간이나 돈을 들였는데 눈에 보이는 결과가 없을 때 써요.
    - id: s-5704-01
      speaker: Celia
      english: That sounds like a textbook case of lifestyle creep to me.
      korean: 내가 듣기엔 씀씀이가 슬금슬금 커진 전형적인 경우 같은데.
      notes:
        - phrase: lifestyle creep
          meaning: 소득 따라 커지는 씀씀이
          explanation: creep은 살금살금 움직인다는 뜻이라, 모르는 사이에 늘어난다는 느낌을 줘요.
    - id: s-5704-02
      speaker: Darius
      english: It's not as if I'm buying yachts, and nothing I do feels extravagant.
      korean: 요트를 사는 것도 아니고 사치라고 느껴지는 건 하나도 없는데.
    - id: s-5704-03
      speaker: Celia
      english: When we first met, you cut your own hair and considered taxis immoral.
      korean: 우리 처음 만났을 때 넌 머리도 직접 자르고 택시는 죄악으로 여겼어.
    - id: s-5704-04
      speaker: Darius
      english: I suppose each upgrade felt like a treat for a month and then became normal.
      spoken: I suppose each up-grade felt like a treat for a month and then became normal.
      korean: 하나씩 좋은 걸로 바꿀 때마다 한 달은 호사 같다가 그다음엔 당연해졌나 봐.
    - id: s-5704-05
      speaker: Celia
      english: Which of them would you genuinely miss if they disappeared tomorrow?
      korean: 그중에 내일 없어지면 정말 아쉬울 게 뭐야?
    - id: s-5704-06
      speaker: Darius
      english: The apartment, definitely, but I could do without the car and the meal deliveries.
      korean: 집은 확실히 아쉽겠지만 차하고 음식 배달은 없어도 살 수 있어.
      notes:
        - phrase: do without
          meaning: ~ 없이 지내다
          explanation: could와 함께 쓰면 없어도 아쉽지 않다는 뜻이 돼요.
    - id: s-5704-07
      speaker: Celia
      english: Then start there, and send your next raise straight to savings before you get used to it.
      spoken: Then start there, and send your next raise straight to savings before you get yoost to it.
      korean: 그럼 거기서부터 시작하고, 다음에 오르는 월급은 익숙해지기 전에 바로 저축으로 돌려.
    - id: s-5704-08
      speaker: Darius
      english: The car lease is up in May, so I just won't renew it.
      korean: 자동차 리스가 5월에 끝나니까 그냥 연장 안 할게.

- id: d-5705
  level: B2
  topic: Money
  title: Waiting to break even
  voices: { Kurt: male, Amina: female }
  sentences:
    - id: s-5705-00
      speaker: Kurt
      english: My crypto is down seventy percent, but I refuse to sell until I break even.
      korean: 코인이 70퍼센트 떨어졌지만 본전을 찾을 때까지는 절대 안 팔 거야.
      notes:
        - phrase: break even
          meaning: 본전이 되다
          explanation: 이익도 손해도 없는 상태가 된다는 뜻으로, 사업의 손익 분기에도 써요.
    - id: s-5705-01
      speaker: Amina
      english: If you had that amount in cash today, would you put it into the same coin?
      korean: 오늘 그 금액을 현금으로 갖고 있다면 같은 코인에 넣겠어?
    - id: s-5705-02
      speaker: Kurt
      english: Not in a million years, and I really don't like where this is heading.
      korean: 죽어도 안 넣지. 그리고 이 대화가 흘러가는 방향이 영 마음에 안 든다.

- id: d-5706
  level: B2
  topic: Money
  title: Dividing Mom's estate
  voices: { Lorraine: female, Dennis: male }
  sentences:
    - id: s-5706-00
      speaker: Dennis
      english: The lawyer says Mom's will splits everything right down the middle.
      korean: 변호사 말로는 엄마 유언장에 전부 정확히 반씩 나누라고 돼 있대.
      notes:
        - phrase: right down the middle
          meaning: 정확히 반으로
          explanation: split과 함께 써서 한쪽에 치우침 없이 나눈다고 강조해요.
    - id: s-5706-01
      speaker: Dennis
      english: So I assume we'll put the house on the market sometime this spring.
      korean: 그러니까 올봄쯤 집을 매물로 내놓게 되겠지.
      notes:
        - phrase: on the market
          meaning: 매물로 나온
          explanation: 집을 내놓는 것은 put it on the market, 거둬들이는 것은 take it off the market이에요.
    - id: s-5706-02
      speaker: Lorraine
      english: You might have asked me first, considering that I happen to live in it.
      korean: 내가 그 집에 살고 있는데 나한테 먼저 물어볼 수도 있었잖아.
      notes:
        - phrase: might have asked
          meaning: 물어볼 수도 있었잖아
          explanation: 여기서 might have는 추측이 아니라 하지 않은 일에 대한 서운함을 나타내요.
    - id: s-5706-03
      speaker: Dennis
      english: You're right, that was tactless, but most of the estate is tied up in it.
      korean: 맞아, 내가 생각이 짧았어. 하지만 유산 대부분이 그 집에 묶여 있잖아.
      notes:
        - phrase: tied up in
          meaning: (돈이) ~에 묶인
          explanation: 재산은 있지만 당장 현금으로 쓸 수 없는 상태를 말해요.
    - id: s-5706-04
      speaker: Lorraine
      english: I went part-time for six years to look after her, Dennis.
      korean: 데니스, 난 엄마를 돌보려고 6년 동안 시간제로 일했어.
    - id: s-5706-05
      speaker: Lorraine
      english: Equal and fair aren't necessarily the same thing, as far as I'm concerned.
      korean: 내 입장에서는 똑같이 나누는 게 꼭 공평한 건 아니야.
    - id: s-5706-06
      speaker: Dennis
      english: I did send money every month, and you were living there rent-free.
      korean: 나도 매달 돈을 보냈고 누나는 거기서 집세 없이 살았잖아.
    - id: s-5706-07
      speaker: Lorraine
      english: I was getting up three times a night, so it was hardly a vacation.
      korean: 밤마다 세 번씩 일어났는데 그게 놀고먹은 건 아니지.
    - id: s-5706-08
      speaker: Dennis
      english: That came out wrong, and I know I could never have done what you did.
      korean: 말이 잘못 나왔어. 누나가 한 일을 난 절대 못 했을 거라는 거 알아.
      notes:
        - phrase: came out wrong
          meaning: 말이 뜻과 다르게 나왔다
          explanation: 의도보다 심하게 들린 말을 바로 주워 담을 때 써요.
    - id: s-5706-09
      speaker: Dennis
      english: The truth is, I've been counting on my share to cover the twins' tuition.
      korean: 사실은 쌍둥이 등록금을 내 몫으로 낼 생각이었어.
    - id: s-5706-10
      speaker: Lorraine
      english: I'm not trying to cut you out, but I can't start over at fifty-eight.
      korean: 널 빼려는 건 아니야. 하지만 쉰여덟에 처음부터 다시 시작할 수는 없어.
    - id: s-5706-11
      speaker: Dennis
      english: What if we worked out what professional care would have cost and credited you for it?
      korean: 전문 간병인을 썼으면 얼마가 들었을지 계산해서 그만큼 누나 몫으로 쳐 주면 어때?
    - id: s-5706-12
      speaker: Lorraine
      english: You do realize that could come to a substantial chunk of your half?
      korean: 그러면 네 몫에서 꽤 큰 부분이 빠질 수 있다는 건 알지?
    - id: s-5706-13
      speaker: Dennis
      english: If it weren't for you, there'd have been no house left to divide.
      korean: 누나가 아니었으면 나눌 집도 안 남았을 거야.
    - id: s-5706-14
      speaker: Lorraine
      english: Then maybe I could take out a small mortgage and buy you out.
      korean: 그럼 내가 담보 대출을 조금 받아서 네 지분을 사들일 수도 있겠다.
      notes:
        - phrase: buy you out
          meaning: 네 지분을 사들이다
          explanation: 공동 소유자에게 그 몫을 돈으로 주고 단독 소유자가 된다는 뜻이에요.
    - id: s-5706-15
      speaker: Dennis
      english: That would get the twins through their first two years, at least.
      korean: 그러면 적어도 쌍둥이 첫 2년 학비는 되겠네.
    - id: s-5706-16
      speaker: Lorraine
      english: Let's have the house appraised, and then we'll go see the lawyer together.
      korean: 집 감정부터 받고 그다음에 같이 변호사를 만나러 가자.

- id: d-5707
  level: B2
  topic: Money
  title: Bringing up a prenup
  voices: { Sloane: female, Mateo: male }
  sentences:
    - id: s-5707-00
      speaker: Sloane
      english: Please don't take this the wrong way, but I'd like us to consider a prenup.
      korean: 오해하지 말고 들어 줘. 우리 혼전 계약서를 생각해 봤으면 해.
      notes:
        - phrase: a prenup
          meaning: 혼전 계약서
          explanation: prenuptial agreement의 준말로, 이혼할 경우 재산을 어떻게 나눌지 미리 정해요.
    - id: s-5707-01
      speaker: Mateo
      english: It's hard to know the right way to take that, four months before the wedding.
      korean: 결혼 넉 달 전에 그 말을 어떻게 들어야 오해가 아닌 건지 모르겠네.
    - id: s-5707-02
      speaker: Sloane
      english: My business partners are worried about what would happen to my stake in the company.
      korean: 동업자들이 내 회사 지분이 어떻게 될지 걱정하고 있어.
      notes:
        - phrase: stake in
          meaning: ~에 대한 지분
          explanation: 회사의 소유 몫을 말해요. 고기 steak와 발음이 같아요.
    - id: s-5707-03
      speaker: Mateo
      english: It feels as though we're planning the divorce before we've even chosen a cake.
      korean: 케이크도 고르기 전에 이혼부터 계획하는 기분이야.
    - id: s-5707-04
      speaker: Sloane
      english: State law already has a plan for us, and I'd rather we wrote our own.
      korean: 주 법에 이미 정해진 방식이 있는데 난 우리가 직접 정했으면 하는 거야.
    - id: s-5707-05
      speaker: Mateo
      english: Suppose I stayed home with the kids for ten years. Where would that leave me?
      korean: 내가 10년 동안 집에서 애들을 키운다고 해 봐. 그럼 난 어떻게 되는데?
      notes:
        - phrase: Where would that leave me
          meaning: 그럼 내 처지는 어떻게 돼?
          explanation: 어떤 결정의 결과로 내가 불리해지지 않을지 따져 묻는 말이에요.
    - id: s-5707-06
      speaker: Sloane
      english: That's exactly the sort of thing it should spell out, for your protection.
      korean: 자기를 보호하려면 바로 그런 걸 분명히 적어 둬야지.
    - id: s-5707-07
      speaker: Mateo
      english: I'm not agreeing to anything yet, and I'd want a lawyer of my own.
      korean: 아직 뭘 동의하는 건 아니야. 그리고 내 변호사도 따로 두고 싶어.
    - id: s-5707-08
      speaker: Sloane
      english: You should have one, and you can take all the time you need.
      korean: 당연히 그래야지. 필요한 만큼 천천히 생각해.

- id: d-5708
  level: B2
  topic: Money
  title: Only one percent a year
  voices: { Adviser: male, Constance: female }
  sentences:
    - id: s-5708-00
      speaker: Constance
      english: Before I hand over my savings, I'd like to know exactly how you're paid.
      korean: 제 저축을 맡기기 전에 보수를 정확히 어떻게 받으시는지 알고 싶어요.
    - id: s-5708-01
      speaker: Adviser
      english: It's just one percent of your assets annually, so you'll barely notice it.
      korean: 1년에 자산의 1퍼센트뿐이라 거의 못 느끼실 겁니다.
    - id: s-5708-02
      speaker: Constance
      english: Over thirty years, wouldn't that eat up about a quarter of what I'd otherwise have?
      korean: 30년이면 원래 모였을 돈의 4분의 1쯤을 갉아먹지 않나요?
      notes:
        - phrase: eat up
          meaning: 잡아먹다
          explanation: 비용이 돈이나 시간의 큰 부분을 없애 버린다는 뜻이에요.
    - id: s-5708-03
      speaker: Adviser
      english: You've clearly done your homework, and yes, it does compound over time.
      spoken: You've clearly done your homework, and yes, it does cumpound over time.
      korean: 미리 많이 알아보셨군요. 네, 시간이 지나면 복리로 불어나는 게 맞습니다.
      notes:
        - phrase: done your homework
          meaning: 사전 조사를 했다
          explanation: 학교 숙제가 아니라 결정 전에 충분히 알아본 것을 칭찬하는 말이에요.
    - id: s-5708-04
      speaker: Constance
      english: Can you honestly say you beat the market by enough to justify that?
      korean: 그만한 값을 할 만큼 시장보다 높은 수익을 낸다고 솔직히 말씀하실 수 있어요?
      notes:
        - phrase: beat the market
          meaning: 시장 평균보다 높은 수익을 내다
          explanation: 주가 지수보다 성과가 좋다는 뜻의 투자 용어예요.
    - id: s-5708-05
      speaker: Adviser
      english: No, and I'd be wary of anyone who claimed they could do it consistently.
      korean: 아니요, 꾸준히 그럴 수 있다고 주장하는 사람이 있다면 저는 경계하겠습니다.
    - id: s-5708-06
      speaker: Adviser
      english: My real value lies in tax planning and in stopping clients from panicking.
      korean: 제 진짜 역할은 절세 계획을 세우고 고객이 당황하지 않게 하는 데 있어요.
    - id: s-5708-07
      speaker: Constance
      english: Would you be open to doing that once a year for a flat fee?
      korean: 그걸 1년에 한 번 정액으로 해 주실 의향은 있으세요?
    - id: s-5708-08
      speaker: Adviser
      english: It isn't how I usually work, but I'll put together a proposal.
      korean: 평소 제 방식은 아니지만 제안서를 만들어 보겠습니다.

- id: d-5709
  level: B2
  topic: Money
  title: Four easy payments, nine times over
  voices: { Tiffany: female, Lionel: male }
  sentences:
    - id: s-5709-00
      speaker: Tiffany
      english: Each of these pay-later plans seemed harmless, until I realized I had nine running at once.
      korean: 후불 결제가 하나하나는 별것 아닌 것 같았는데 알고 보니 아홉 개가 동시에 돌아가고 있더라.
    - id: s-5709-01
      speaker: Lionel
      english: That's by design, since small payments never quite feel like borrowing.
      korean: 일부러 그렇게 만든 거야. 조금씩 내면 빚이라는 느낌이 안 드니까.
      notes:
        - phrase: by design
          meaning: 의도적으로
          explanation: 우연이나 실수가 아니라 처음부터 그렇게 설계됐다는 뜻이에요.
    - id: s-5709-02
      speaker: Tiffany
      english: Would you sit down with me tonight and help me list what's due when?
      korean: 오늘 밤에 같이 앉아서 뭘 언제 내야 하는지 정리하는 것 좀 도와줄래?
    - id: s-5709-03
      speaker: Lionel
      english: Of course, and we'll start with whichever one has the steepest late fee.
      korean: 물론이지. 연체료가 제일 센 것부터 시작하자.

- id: d-5710
  level: B2
  topic: Money
  title: A freelancer's first tax bill
  voices: { Accountant: female, Jasper: male }
  sentences:
    - id: s-5710-00
      speaker: Accountant
      english: You had an excellent first year, which unfortunately means you owe eleven thousand dollars.
      korean: 첫해 실적이 아주 좋으셨는데 안타깝게도 그래서 세금을 1만 1천 달러 내셔야 해요.
    - id: s-5710-01
      speaker: Jasper
      english: There must be some mistake, because I've always gotten a refund in the past.
      korean: 뭔가 착오가 있을 거예요. 전에는 항상 환급을 받았거든요.
    - id: s-5710-02
      speaker: Accountant
      english: Your employer used to withhold taxes for you, whereas your clients don't.
      spoken: Your employer yoost to withhold taxes for you, whereas your clients don't.
      korean: 전에는 회사가 세금을 원천 징수했지만 의뢰인들은 그렇게 하지 않거든요.
      notes:
        - phrase: withhold taxes
          meaning: 세금을 원천 징수하다
          explanation: withhold는 주지 않고 쥐고 있다는 뜻이에요. 명사는 withholding이에요.
    - id: s-5710-03
      speaker: Accountant
      english: You should have been making estimated payments every quarter.
      korean: 분기마다 예상 세액을 미리 내셨어야 했어요.
    - id: s-5710-04
      speaker: Jasper
      english: Can't I write off my trip to Italy, seeing as I answered some emails there?
      korean: 이탈리아에서 이메일에 답장도 좀 했는데 그 여행을 경비 처리할 수는 없나요?
      notes:
        - phrase: write off
          meaning: 경비로 처리하다
          explanation: 사업 비용으로 인정받아 과세 소득에서 뺀다는 뜻이에요.
    - id: s-5710-05
      speaker: Accountant
      english: Not unless you'd enjoy being audited, but your laptop and home office do qualify.
      korean: 세무 조사를 받고 싶으신 게 아니면 안 돼요. 노트북과 집 사무실은 해당되고요.
    - id: s-5710-06
      speaker: Jasper
      english: Even so, I don't have anywhere near that much sitting in the bank.
      korean: 그렇다 해도 은행에 있는 돈은 그 금액에 한참 못 미쳐요.
      notes:
        - phrase: anywhere near
          meaning: ~의 근처에도
          explanation: 부정문에서 기준에 한참 못 미친다고 강조해요.
    - id: s-5710-07
      speaker: Accountant
      english: File on time regardless, pay what you can, and we'll request a payment plan.
      korean: 그래도 신고는 제때 하시고 낼 수 있는 만큼 내세요. 분할 납부는 저희가 신청할게요.
    - id: s-5710-08
      speaker: Jasper
      english: All right, and from now on, a third of every invoice goes into a separate account.
      korean: 알겠어요. 앞으로는 대금을 받을 때마다 3분의 1을 별도 계좌에 넣을게요.

- id: d-5711
  level: B2
  topic: Money
  title: A call from a debt collector
  voices: { Collector: male, Yvette: female }
  sentences:
    - id: s-5711-00
      speaker: Collector
      english: I'm calling about an outstanding balance of eight hundred dollars on a cable account.
      korean: 케이블 방송 미납금 800달러 건으로 전화드렸습니다.
      notes:
        - phrase: outstanding balance
          meaning: 미납 잔액
          explanation: 돈 이야기에서 outstanding은 뛰어나다는 뜻이 아니라 아직 갚지 않았다는 뜻이에요.
    - id: s-5711-01
      speaker: Yvette
      english: This is the first I've heard of it, and I haven't had cable in years.
      korean: 처음 듣는 얘기이고 케이블 방송은 몇 년째 안 보고 있는데요.
      notes:
        - phrase: the first I've heard
          meaning: 처음 듣는 것
          explanation: 알았어야 할 일을 통보받지 못했다고 항의하는 느낌으로 써요.
    - id: s-5711-02
      speaker: Collector
      english: If you pay over the phone today, I'm authorized to settle for half.
      korean: 오늘 전화로 납부하시면 절반에 합의해 드릴 권한이 있습니다.
    - id: s-5711-03
      speaker: Yvette
      english: I'm not acknowledging any debt until I've seen proof that it's mine.
      korean: 제 빚이라는 증거를 보기 전에는 어떤 채무도 인정하지 않겠어요.
    - id: s-5711-04
      speaker: Collector
      english: I should point out that ignoring this could take a toll on your credit.
      korean: 이 건을 무시하시면 신용에 타격이 갈 수 있다는 점은 말씀드려야겠네요.
      notes:
        - phrase: take a toll on
          meaning: ~에 타격을 주다
          explanation: 건강, 관계, 신용이 차츰 손상될 때 써요.
    - id: s-5711-05
      speaker: Yvette
      english: I'm not ignoring it. I'm disputing it, and I'll be doing so in writing.
      korean: 무시하는 게 아니에요. 이의를 제기하는 거고 서면으로도 할 거예요.
    - id: s-5711-06
      speaker: Collector
      english: Could you at least make a small payment as a sign of good faith?
      korean: 성의 표시로 소액이라도 납부해 주실 수 없을까요?
    - id: s-5711-07
      speaker: Yvette
      english: No, I won't be paying anything until you mail me the original records.
      korean: 아니요, 원래 기록을 우편으로 보내 주시기 전에는 한 푼도 안 낼 거예요.
    - id: s-5711-08
      speaker: Collector
      english: Understood. You should receive a notice within five days.
      korean: 알겠습니다. 5일 안에 통지서를 받으실 겁니다.

- id: d-5712
  level: B2
  topic: Money
  title: Three cards I never opened
  voices: { Specialist: female, Anselm: male }
  sentences:
    - id: s-5712-00
      speaker: Anselm
      english: I pulled my credit report and found three cards that I never applied for.
      korean: 신용 보고서를 떼어 봤더니 신청한 적도 없는 카드가 세 장 있었어요.
    - id: s-5712-01
      speaker: Specialist
      english: It sounds as though someone's gotten hold of your personal information.
      korean: 누군가 고객님의 개인 정보를 손에 넣은 것 같습니다.
      notes:
        - phrase: gotten hold of
          meaning: ~을 손에 넣었다
          explanation: 구하기 어려운 것을 입수했을 때 써요. 사람에게 쓰면 연락이 닿았다는 뜻이에요.
    - id: s-5712-02
      speaker: Anselm
      english: They've all been maxed out, and I'm supposed to be buying a house next month.
      korean: 전부 한도까지 썼던데 저는 다음 달에 집을 사기로 돼 있어요.
      notes:
        - phrase: maxed out
          meaning: 한도까지 다 쓴
          explanation: maximum에서 온 구어로, 카드 한도를 꽉 채웠을 때 써요.
    - id: s-5712-03
      speaker: Specialist
      english: You won't be held liable for the charges, though clearing your record may take a while.
      korean: 그 금액에 책임을 지시지는 않지만 기록을 정리하는 데는 시간이 좀 걸릴 수 있어요.
      notes:
        - phrase: held liable for
          meaning: ~에 법적 책임을 지는
          explanation: responsible보다 법적, 금전적 책임이라는 뜻이 강해요.
    - id: s-5712-04
      speaker: Anselm
      english: I shred everything, so I can't imagine what I could have done differently.
      korean: 서류는 전부 파쇄하는데 제가 뭘 더 어떻게 했어야 하는지 모르겠어요.
    - id: s-5712-05
      speaker: Specialist
      english: Most likely nothing, since these details tend to leak from companies, not from mailboxes.
      korean: 아마 없었을 거예요. 이런 정보는 우편함보다 회사에서 새는 경우가 많거든요.
    - id: s-5712-06
      speaker: Anselm
      english: What's to stop whoever did this from opening a fourth one tomorrow?
      korean: 이 짓을 한 사람이 내일 네 번째 카드를 못 만들게 막을 방법은 있나요?
    - id: s-5712-07
      speaker: Specialist
      english: Freeze your credit today, file an identity theft report, and give your lender a copy.
      korean: 오늘 신용 조회를 차단하시고 명의 도용 신고를 한 뒤 대출 기관에 사본을 주세요.
    - id: s-5712-08
      speaker: Anselm
      english: I'll call my lender first, so that they hear it from me.
      korean: 대출 기관에는 제가 직접 알리도록 먼저 전화할게요.

- id: d-5713
  level: B2
  topic: Money
  title: Throwing good money after bad
  voices: { Mechanic: female, Barry: male }
  sentences:
    - id: s-5713-00
      speaker: Barry
      english: I've already sunk four thousand into this car, so I can hardly give up on it now.
      korean: 이 차에 벌써 4천 달러를 쏟아부어서 이제 와서 포기할 수가 없어요.
    - id: s-5713-01
      speaker: Mechanic
      english: That money's gone either way, and another repair would be throwing good money after bad.
      korean: 그 돈은 어차피 없어진 거고, 또 고치는 건 밑 빠진 독에 물 붓기예요.
      notes:
        - phrase: throwing good money after bad
          meaning: 가망 없는 일에 돈을 더 쓰는 것
          explanation: 이미 잃은 돈이 아까워서 손해를 키우는 상황을 말해요.
    - id: s-5713-02
      speaker: Barry
      english: If even you're telling me that, I suppose I'd better start looking for another one.
      korean: 사장님까지 그렇게 말씀하시면 다른 차를 알아보는 게 좋겠네요.

- id: d-5714
  level: B2
  topic: Money
  title: A loan for a second bakery
  voices: { Officer: male, Rosalind: female }
  sentences:
    - id: s-5714-00
      speaker: Officer
      english: I've read your proposal, and you're asking for a hundred and twenty thousand dollars.
      korean: 사업 계획서는 읽어 봤습니다. 12만 달러를 신청하셨더군요.
    - id: s-5714-01
      speaker: Rosalind
      english: That would cover the ovens, the renovation, and three months of wages at the new location.
      korean: 그 돈이면 새 매장의 오븐, 공사비, 석 달 치 인건비가 충당돼요.
    - id: s-5714-02
      speaker: Officer
      english: Your sales are impressive, but I do have some reservations about your cash flow.
      korean: 매출은 인상적이지만 현금 흐름에는 좀 걸리는 점이 있습니다.
      notes:
        - phrase: have some reservations
          meaning: 다소 우려되는 점이 있다
          explanation: 여기서 reservation은 예약이 아니라 선뜻 찬성하지 못하는 마음이에요.
    - id: s-5714-03
      speaker: Officer
      english: You were in the red for two months running last winter, for instance.
      korean: 예를 들어 지난겨울에는 두 달 연속 적자였죠.
      notes:
        - phrase: in the red
          meaning: 적자인
          explanation: 손실을 빨간 잉크로 적던 데서 왔어요. 흑자는 in the black이에요.
    - id: s-5714-04
      speaker: Rosalind
      english: That was when the city tore up our street, and customers couldn't reach the door.
      korean: 그때는 시에서 가게 앞 도로를 파헤쳐서 손님들이 문까지 올 수가 없었어요.
    - id: s-5714-05
      speaker: Rosalind
      english: We started supplying hotels to stay afloat, and that's now a third of our revenue.
      korean: 버티려고 호텔 납품을 시작했는데 지금은 그게 매출의 3분의 1이에요.
      notes:
        - phrase: stay afloat
          meaning: 망하지 않고 버티다
          explanation: 물에 떠 있다는 말로, 자금난 속에서 사업을 이어 간다는 뜻이에요.
    - id: s-5714-06
      speaker: Officer
      english: That's reassuring, although your projections still strike me as rather optimistic.
      korean: 그건 안심이 되네요. 그래도 예상 실적은 여전히 좀 낙관적으로 보입니다.
    - id: s-5714-07
      speaker: Officer
      english: What happens if the new shop takes a year to turn a profit?
      korean: 새 매장이 이익을 내는 데 1년이 걸리면 어떻게 되죠?
      notes:
        - phrase: turn a profit
          meaning: 이익을 내다
          explanation: make a profit과 같은 뜻으로, 사업이 흑자를 내기 시작할 때 자주 써요.
    - id: s-5714-08
      speaker: Rosalind
      english: The hotel contracts alone would cover the loan payments, as you'll see on page nine.
      korean: 9쪽을 보시면 아시겠지만 호텔 계약만으로도 대출 상환은 돼요.
    - id: s-5714-09
      speaker: Officer
      english: Even so, the committee will want collateral, and typically that would be your home.
      korean: 그렇더라도 심사 위원회는 담보를 요구할 거고 보통은 자택이 됩니다.
      notes:
        - phrase: collateral
          meaning: 담보
          explanation: 셀 수 없는 명사예요. 담보로 내놓는다는 put it up as collateral이라고 해요.
    - id: s-5714-10
      speaker: Rosalind
      english: I believe in this business, but I draw the line at risking my children's home.
      korean: 이 사업에 확신은 있지만 아이들 집을 거는 것만큼은 못 해요.
      notes:
        - phrase: draw the line at
          meaning: ~만큼은 하지 않다
          explanation: 다른 건 양보해도 넘지 않을 한계를 at 뒤에 말해요.
    - id: s-5714-11
      speaker: Officer
      english: I respect that, but with only the equipment, we couldn't go above eighty thousand.
      korean: 그 뜻은 존중하지만 설비만으로는 8만 달러 넘게는 어렵습니다.
    - id: s-5714-12
      speaker: Rosalind
      english: If I bought used ovens and postponed the seating area, I could just about manage.
      korean: 오븐을 중고로 사고 좌석 공간을 나중으로 미루면 간신히 맞출 수 있겠어요.
    - id: s-5714-13
      speaker: Officer
      english: Frankly, a leaner plan would be far easier for me to argue for.
      korean: 솔직히 군살을 뺀 계획이면 저도 설득하기가 훨씬 쉽습니다.
    - id: s-5714-14
      speaker: Rosalind
      english: Could we revisit the remaining forty once I have a year of results?
      korean: 1년 치 실적이 나오면 나머지 4만 달러를 다시 논의할 수 있을까요?
    - id: s-5714-15
      speaker: Officer
      english: I can't promise anything, but we'd certainly be willing to look at it.
      korean: 약속은 못 드리지만 검토할 의향은 충분히 있습니다.
    - id: s-5714-16
      speaker: Rosalind
      english: Then you'll have the revised figures on your desk by Wednesday.
      korean: 그럼 수요일까지 수정한 수치를 보내 드릴게요.

- id: d-5715
  level: B2
  topic: Money
  title: Saving sixty percent to retire at forty
  voices: { Wonho: male, Gemma: female }
  sentences:
    - id: s-5715-00
      speaker: Gemma
      english: You're skipping Leah's wedding because the flight isn't in your budget?
      korean: 항공권이 예산에 없어서 리아 결혼식에 안 간다고?
    - id: s-5715-01
      speaker: Wonho
      english: If I keep saving sixty percent of my salary, I can quit for good at forty.
      korean: 월급의 60퍼센트를 계속 저축하면 마흔에 일을 완전히 그만둘 수 있어.
      notes:
        - phrase: for good
          meaning: 영영, 완전히
          explanation: 좋다는 뜻과 상관없이 다시는 돌아가지 않는다는 말이에요.
    - id: s-5715-02
      speaker: Gemma
      english: I admire the discipline, but there's a fine line between frugal and stingy.
      korean: 그 절제력은 대단한데 알뜰한 것과 인색한 건 종이 한 장 차이야.
      notes:
        - phrase: frugal and stingy
          meaning: 알뜰한 것과 인색한 것
          explanation: frugal은 칭찬에 가깝고, stingy는 써야 할 데도 안 쓴다는 비난이에요.
    - id: s-5715-03
      speaker: Wonho
      english: The way I see it, I'm buying back decades of my own time.
      korean: 내가 보기엔 내 시간 수십 년을 되사는 거야.
    - id: s-5715-04
      speaker: Gemma
      english: And who are you planning to spend those decades with, exactly?
      korean: 그럼 그 수십 년은 대체 누구랑 보낼 생각인데?
    - id: s-5715-05
      speaker: Gemma
      english: People have more or less stopped inviting you, in case you hadn't noticed.
      korean: 눈치 못 챘나 본데 사람들이 이제 널 거의 안 불러.
    - id: s-5715-06
      speaker: Wonho
      english: I had noticed, actually, and I told myself it was saving me money.
      korean: 사실 눈치챘어. 덕분에 돈이 굳는다고 스스로 둘러댔지.
    - id: s-5715-07
      speaker: Gemma
      english: You can live below your means without missing things that only happen once.
      korean: 한 번뿐인 일을 놓치지 않고도 버는 것보다 적게 쓰며 살 수 있어.
      notes:
        - phrase: below your means
          meaning: 수입보다 적게 쓰며
          explanation: means는 경제력이에요. 분수에 넘치게 사는 것은 beyond your means예요.
    - id: s-5715-08
      speaker: Wonho
      english: It would only set me back about a week, so I'll book the flight tonight.
      korean: 그래 봐야 일주일쯤 늦어지는 거니까 오늘 밤에 항공권 예약할게.

- id: d-5716
  level: B2
  topic: Money
  title: Where does my donation go?
  voices: { Fundraiser: female, Clifford: male }
  sentences:
    - id: s-5716-00
      speaker: Clifford
      english: Before I commit to giving monthly, how much of it actually goes to overhead?
      korean: 정기 후원을 약속하기 전에요, 그중 얼마가 운영비로 나가나요?
      notes:
        - phrase: overhead
          meaning: 운영비, 간접비
          explanation: 임대료나 관리직 급여처럼 본 사업에 직접 쓰이지 않는 비용이에요.
    - id: s-5716-01
      speaker: Fundraiser
      english: About eighteen cents of every dollar, which covers our staff, audits, and rent.
      korean: 1달러당 18센트 정도이고 인건비, 회계 감사, 임대료에 쓰여요.
    - id: s-5716-02
      speaker: Clifford
      english: That seems on the high side, when another charity claims to spend only three.
      korean: 다른 단체는 3센트만 쓴다던데 좀 높은 편 같네요.
      notes:
        - phrase: on the high side
          meaning: 좀 높은 편인
          explanation: too high라고 단정하지 않고 에둘러 지적하는 말이에요.
    - id: s-5716-03
      speaker: Fundraiser
      english: I'd argue that what matters is what gets accomplished, not how cheaply it's run.
      korean: 중요한 건 얼마나 싸게 운영하느냐가 아니라 뭘 이루느냐라고 생각해요.
    - id: s-5716-04
      speaker: Fundraiser
      english: We go back and inspect every well we dig, and that costs money.
      korean: 저희는 판 우물마다 다시 찾아가 점검하는데 거기에 돈이 들거든요.
    - id: s-5716-05
      speaker: Clifford
      english: And what proportion of them are still working, say, five years down the road?
      korean: 그럼 가령 5년 뒤에도 작동하는 우물은 비율이 얼마나 되나요?
      notes:
        - phrase: down the road
          meaning: 나중에, 앞으로
          explanation: 기간 뒤에 붙이면 거리가 아니라 그만큼 지난 시점을 뜻해요.
    - id: s-5716-06
      speaker: Fundraiser
      english: Just over nine in ten, and we publish the failures along with the successes.
      korean: 열에 아홉이 조금 넘고, 실패 사례도 성공 사례와 함께 공개해요.
    - id: s-5716-07
      speaker: Clifford
      english: I never sign anything on the spot, but leave me the report and I'll read it.
      korean: 그 자리에서 바로 서명하는 일은 없지만 보고서를 두고 가시면 읽어 볼게요.

- id: d-5717
  level: B2
  topic: Money
  title: We don't earn the same
  voices: { Joelle: female, Simon: male }
  sentences:
    - id: s-5717-00
      speaker: Joelle
      english: You've gone awfully quiet ever since I showed you that resort.
      korean: 내가 그 리조트 보여 준 뒤로 말이 너무 없어졌네.
    - id: s-5717-01
      speaker: Simon
      english: It's beautiful, but my half would wipe out everything I've saved this year.
      korean: 멋지긴 한데 내 몫 절반을 내면 올해 모은 돈이 다 날아가.
      notes:
        - phrase: wipe out
          meaning: 싹 없애다
          explanation: 큰 지출이나 손실이 저축을 한 번에 바닥낼 때 써요.
    - id: s-5717-02
      speaker: Joelle
      english: Then let me foot the bill, because I honestly wouldn't even feel it.
      korean: 그럼 내가 다 낼게. 솔직히 나한테는 티도 안 나.
      notes:
        - phrase: foot the bill
          meaning: 비용을 부담하다
          explanation: 주로 큰 금액을 남 대신 떠맡을 때 쓰고, foot이 동사예요.
    - id: s-5717-03
      speaker: Simon
      english: That's sort of the problem, since I'd spend the week feeling like your guest.
      korean: 그게 좀 문제야. 일주일 내내 네 손님이 된 기분일 테니까.
    - id: s-5717-04
      speaker: Joelle
      english: You work harder teaching than I ever have, and the pay gap is pure luck.
      korean: 넌 애들 가르치느라 나보다 훨씬 열심히 일하잖아. 수입 차이는 순전히 운이야.
    - id: s-5717-05
      speaker: Simon
      english: I know that rationally, but I still need to feel I'm pulling my weight.
      korean: 머리로는 아는데 그래도 내 몫은 하고 있다고 느끼고 싶어.
      notes:
        - phrase: pulling my weight
          meaning: 제 몫을 하는
          explanation: 노 젓기에서 온 말로, 공동의 일에 자기 몫만큼 기여한다는 뜻이에요.
    - id: s-5717-06
      speaker: Joelle
      english: What if we took turns, and whoever plans the trip pays for it?
      korean: 번갈아 가면서 여행을 계획한 사람이 비용을 내면 어때?
    - id: s-5717-07
      speaker: Simon
      english: I could live with that, as long as you realize my turn involves a tent.
      korean: 내 차례에는 텐트에서 잔다는 것만 알고 있다면 그건 괜찮아.
    - id: s-5717-08
      speaker: Joelle
      english: In that case, I'm going first, and I'm booking the room with the bathtub.
      korean: 그렇다면 내가 먼저 할래. 욕조 있는 방으로 예약할 거야.

- id: d-5718
  level: B2
  topic: Money
  title: The urge to sell everything
  voices: { Adviser: female, Raymond: male }
  sentences:
    - id: s-5718-00
      speaker: Raymond
      english: The market's fallen fifteen percent in a month, and I want out before it gets worse.
      korean: 시장이 한 달 만에 15퍼센트 빠졌어요. 더 나빠지기 전에 빠져나오고 싶어요.
      notes:
        - phrase: want out
          meaning: 빠지고 싶다
          explanation: want to get out을 줄인 구어로, 투자나 관계에서 손을 떼고 싶을 때 써요.
    - id: s-5718-01
      speaker: Adviser
      english: It's your call, but has anything changed about when you'll need the money?
      korean: 결정은 고객님 몫이지만 돈이 필요한 시점에 달라진 게 있나요?
    - id: s-5718-02
      speaker: Raymond
      english: No, it's still twenty years away, but I can't stomach watching it shrink.
      korean: 아니요, 아직 20년 남았지만 줄어드는 걸 보고 있을 수가 없어요.
      notes:
        - phrase: can't stomach
          meaning: 도저히 견딜 수 없다
          explanation: stomach를 동사로 쓰면 불쾌한 일을 참고 받아들인다는 뜻이에요.
    - id: s-5718-03
      speaker: Adviser
      english: If you sold today, how would you decide when to get back in?
      korean: 오늘 파신다면 다시 들어갈 시점은 어떻게 정하실 건가요?
    - id: s-5718-04
      speaker: Raymond
      english: Presumably once things had calmed down and prices were recovering.
      korean: 아마 상황이 진정되고 가격이 회복될 때겠죠.
    - id: s-5718-05
      speaker: Adviser
      english: In other words, you'd be planning to sell low and buy back higher.
      korean: 다시 말해 싸게 팔고 더 비싸게 되사겠다는 계획이시네요.
    - id: s-5718-06
      speaker: Raymond
      english: When you put it like that, it sounds foolish, but I'm really not sleeping.
      korean: 그렇게 말씀하시니 어리석게 들리지만 정말 잠을 못 자요.
    - id: s-5718-07
      speaker: Adviser
      english: Then we probably overestimated your appetite for risk, and that's worth correcting.
      korean: 그럼 저희가 위험 감수 성향을 과대평가한 것 같으니 그건 바로잡는 게 좋겠어요.
    - id: s-5718-08
      speaker: Raymond
      english: Let's move a fifth into bonds, and I'll try to ride out the rest.
      korean: 5분의 1은 채권으로 옮기고 나머지는 버텨 볼게요.
      notes:
        - phrase: ride out
          meaning: 끝까지 버텨 내다
          explanation: 배가 폭풍을 견디듯 어려운 시기가 지나가길 기다린다는 뜻이에요.

- id: d-5719
  level: B2
  topic: Money
  title: Is it rude to ask what it cost?
  voices: { Taemin: male, Marcy: female }
  sentences:
    - id: s-5719-00
      speaker: Taemin
      english: I asked my neighbor what he paid for his house, and he looked rather taken aback.
      korean: 이웃한테 집을 얼마에 샀냐고 물었더니 꽤 당황한 눈치더라고요.
    - id: s-5719-01
      speaker: Marcy
      english: Money's a touchy subject here, so people tend not to ask outright.
      korean: 여기서는 돈이 민감한 주제라 대놓고 묻지 않는 편이에요.
      notes:
        - phrase: a touchy subject
          meaning: 민감한 주제
          explanation: 꺼내면 상대가 불편해하기 쉬운 화제를 말해요.
    - id: s-5719-02
      speaker: Taemin
      english: Do you mean to tell me that nobody's even curious?
      korean: 아무도 궁금해하지도 않는다는 말이에요?
    - id: s-5719-03
      speaker: Marcy
      english: Oh, we all looked it up online the day he moved in.
      korean: 아, 그분 이사 온 날 다들 인터넷으로 찾아봤죠.

- id: d-5720
  level: B2
  topic: Money
  title: Dad's unopened bills
  voices: { Meredith: female, Dad: male, Russ: male-2 }
  sentences:
    - id: s-5720-00
      speaker: Meredith
      english: Dad, we weren't snooping, but we found a pile of unopened bills in the kitchen.
      korean: 아빠, 뒤진 건 아닌데 부엌에서 뜯지 않은 고지서 더미를 봤어요.
    - id: s-5720-01
      speaker: Dad
      english: I was managing money long before either of you could count it.
      korean: 난 너희가 돈을 셀 줄 알기 한참 전부터 돈 관리를 했다.
    - id: s-5720-02
      speaker: Russ
      english: Nobody's disputing that, but you're three months behind on the electricity.
      korean: 그걸 아니라는 사람은 없어요. 그런데 전기 요금이 석 달 밀렸어요.
      notes:
        - phrase: behind on
          meaning: (납부가) 밀린
          explanation: 밀린 기간은 behind 앞에, 밀린 항목은 on 뒤에 말해요.
    - id: s-5720-03
      speaker: Dad
      english: Your mother always handled the paperwork, and I can't bring myself to sit at her desk.
      korean: 서류는 늘 너희 엄마가 챙겼는데 그 책상에는 차마 앉지를 못하겠구나.
      notes:
        - phrase: can't bring myself to
          meaning: 차마 ~하지 못하다
          explanation: 능력이 없어서가 아니라 마음이 따라 주지 않을 때 써요.
    - id: s-5720-04
      speaker: Meredith
      english: Oh, Dad, it should have occurred to us months ago.
      korean: 아, 아빠, 저희가 몇 달 전에 헤아렸어야 했는데요.
    - id: s-5720-05
      speaker: Russ
      english: If you gave one of us power of attorney, we could take it off your hands.
      korean: 저희 중 한 명에게 대리권을 주시면 저희가 대신 맡을 수 있어요.
      notes:
        - phrase: power of attorney
          meaning: 대리권, 위임장
          explanation: 재산이나 법률 문제를 대신 처리할 권한이에요. 대리인이 변호사일 필요는 없어요.
    - id: s-5720-06
      speaker: Dad
      english: I'm grieving, not incapable, and I'm not signing away control of anything.
      korean: 난 슬픈 거지 무능한 게 아니다. 어떤 권한도 넘길 생각 없어.
    - id: s-5720-07
      speaker: Meredith
      english: Then how about I come by on Sundays and we go through them together?
      korean: 그럼 제가 일요일마다 들러서 같이 하나씩 보는 건 어때요?
    - id: s-5720-08
      speaker: Dad
      english: I could accept that, so long as I'm the one who signs the checks.
      korean: 수표에 서명하는 사람이 나이기만 하면 그건 받아들이마.

- id: d-5721
  level: B2
  topic: Money
  title: Dream school or full scholarship?
  voices: { Mom: female, Aiden: male }
  sentences:
    - id: s-5721-00
      speaker: Aiden
      english: You always said that if I got into my dream school, we'd find a way.
      korean: 제가 꿈꾸던 학교에 붙기만 하면 어떻게든 해 보자고 늘 그러셨잖아요.
    - id: s-5721-01
      speaker: Mom
      english: I did, and in hindsight, I shouldn't have promised that without knowing the price.
      korean: 그랬지. 지나고 보니 비용도 모르고 그런 약속을 하는 게 아니었어.
      notes:
        - phrase: in hindsight
          meaning: 지나고 보니
          explanation: 그때는 몰랐지만 결과를 알고 난 지금의 판단을 말할 때 써요.
    - id: s-5721-02
      speaker: Mom
      english: Even with our help, you'd graduate a hundred and forty thousand dollars in debt.
      spoken: Even with our help, you'd gradjuate a hundred and forty thousand dollars in debt.
      korean: 우리가 도와줘도 넌 14만 달러 빚을 지고 졸업하게 돼.
    - id: s-5721-03
      speaker: Aiden
      english: Isn't it an investment that would eventually pay for itself?
      korean: 결국에는 본전을 뽑게 될 투자 아니에요?
      notes:
        - phrase: pay for itself
          meaning: 본전을 뽑다
          explanation: 들인 비용만큼 벌어 주거나 아껴 준다는 뜻으로, 투자 대상이 주어예요.
    - id: s-5721-04
      speaker: Mom
      english: It might, but you'd be saddled with sixteen hundred a month for ten years.
      korean: 그럴 수도 있지만 10년 동안 매달 1,600달러를 짊어지게 돼.
      notes:
        - phrase: saddled with
          meaning: (부담을) 짊어진
          explanation: 말에 안장을 얹듯 벗기 힘든 빚이나 책임을 떠안는다는 뜻이에요.
    - id: s-5721-05
      speaker: Aiden
      english: That would pretty much rule out starting at a small newspaper, wouldn't it?
      korean: 그러면 작은 신문사에서 시작하는 건 거의 불가능하겠네요?
    - id: s-5721-06
      speaker: Mom
      english: I'm afraid so, but the state scholarship would leave you free to choose.
      korean: 그럴 거야. 하지만 주립대 장학금을 받으면 자유롭게 고를 수 있지.
    - id: s-5721-07
      speaker: Aiden
      english: I see the logic, but I need a few days to be upset about it.
      korean: 머리로는 알겠는데 며칠은 좀 속상해할 시간이 필요해요.
    - id: s-5721-08
      speaker: Mom
      english: Take them, and meanwhile I'll ask the school whether it'll reconsider its offer.
      korean: 그렇게 하렴. 그동안 엄마는 학교에 지원금을 재검토해 줄지 물어볼게.

- id: d-5722
  level: B2
  topic: Money
  title: Free breakfast, ninety-minute pitch
  voices: { Salesman: male-2, Loretta: female, Vern: male }
  sentences:
    - id: s-5722-00
      speaker: Salesman
      english: For just twenty-two thousand dollars, you'd own a week in paradise every year for life.
      korean: 단돈 2만 2천 달러면 평생 해마다 낙원에서의 일주일을 소유하시는 겁니다.
    - id: s-5722-01
      speaker: Vern
      english: I have to say, when you spread it over thirty years, it's not unreasonable.
      korean: 솔직히 30년으로 나눠 보면 터무니없지는 않네요.
    - id: s-5722-02
      speaker: Loretta
      english: According to the fine print, there's also an annual maintenance fee with no upper limit.
      korean: 세부 약관을 보니까 상한도 없는 연간 관리비가 따로 있던데요.
      notes:
        - phrase: the fine print
          meaning: 작은 글씨의 세부 조항
          explanation: 계약서에서 불리한 조건이 숨어 있기 쉬운 부분을 가리켜요.
    - id: s-5722-03
      speaker: Salesman
      english: It's currently only thirteen hundred, which is a small price for priceless memories.
      korean: 지금은 1,300달러밖에 안 하는데 값진 추억에 비하면 적은 돈이죠.
    - id: s-5722-04
      speaker: Loretta
      english: That's more than we're paying to stay at this very resort this week.
      korean: 이번 주에 바로 이 리조트에 묵으면서 내는 돈보다 많은데요.
    - id: s-5722-05
      speaker: Salesman
      english: But you'd be acquiring an asset, and this offer expires when you leave the room.
      korean: 하지만 자산을 취득하시는 거고, 이 조건은 방을 나가시면 끝납니다.
    - id: s-5722-06
      speaker: Vern
      english: Loretta, somebody's selling the same week online for one dollar, with no takers.
      korean: 로레타, 누가 똑같은 일주일 이용권을 인터넷에 1달러에 내놨는데 사는 사람이 없어.
      notes:
        - phrase: no takers
          meaning: 사겠다는 사람이 없음
          explanation: 제안이나 매물에 응하는 사람이 아무도 없을 때 써요.
    - id: s-5722-07
      speaker: Salesman
      english: What if I sweetened the deal by knocking off eight thousand right now?
      korean: 지금 바로 8천 달러를 깎아서 조건을 더 좋게 해 드리면 어떨까요?
      notes:
        - phrase: sweetened the deal
          meaning: 조건을 더 좋게 했다
          explanation: 망설이는 상대에게 혜택을 얹어 준다는 뜻이에요.
    - id: s-5722-08
      speaker: Loretta
      english: Our ninety minutes are up, so we'll just take the free pancakes we came for.
      korean: 약속한 90분이 다 됐으니 원래 목적이던 공짜 팬케이크나 받아 갈게요.

- id: d-5723
  level: B2
  topic: Money
  title: Is the annual fee worth it?
  voices: { Agent: male, Simona: female }
  sentences:
    - id: s-5723-00
      speaker: Simona
      english: I can no longer justify a five-hundred-dollar annual fee for perks I hardly use.
      korean: 거의 쓰지도 않는 혜택에 연회비 500달러를 내는 건 더는 납득이 안 돼요.
      notes:
        - phrase: perks
          meaning: 부가 혜택
          explanation: 카드나 직장에 딸려 오는 특전을 말하는 일상어예요.
    - id: s-5723-01
      speaker: Agent
      english: I'm unable to waive it, but I could move you to our no-fee card instead.
      korean: 면제는 어렵지만 대신 연회비 없는 카드로 바꿔 드릴 수는 있습니다.
      notes:
        - phrase: waive
          meaning: 면제하다
          explanation: 받을 권리가 있는 수수료를 받지 않는다는 뜻이에요. wave와 발음이 같아요.
    - id: s-5723-02
      speaker: Simona
      english: Go ahead, assuming that I won't forfeit the miles I've already earned.
      korean: 이미 쌓은 마일리지가 없어지지 않는다면 그렇게 해 주세요.

- id: d-5724
  level: B2
  topic: Money
  title: A weak won and tuition in dollars
  voices: { Yujin: female, Preston: male }
  sentences:
    - id: s-5724-00
      speaker: Yujin
      english: The won has weakened so much that my tuition has effectively gone up by a tenth.
      korean: 원화가 너무 약해져서 등록금이 사실상 10분의 1이나 오른 셈이야.
      notes:
        - phrase: effectively
          meaning: 사실상
          explanation: 여기서는 '효과적으로'가 아니라 결과를 놓고 보면 그렇다는 뜻이에요.
    - id: s-5724-01
      speaker: Preston
      english: Are your parents holding off in the hope that it'll bounce back?
      korean: 부모님은 다시 회복되길 기대하면서 송금을 미루고 계신 거야?
      notes:
        - phrase: holding off
          meaning: 미루고 있는
          explanation: 더 나은 때를 기다리며 일부러 행동을 보류한다는 뜻이에요.
    - id: s-5724-02
      speaker: Yujin
      english: My dad checks the rate hourly, and he's kicking himself for not converting in spring.
      korean: 아빠는 매시간 환율을 확인하시면서 봄에 안 바꾼 걸 땅을 치고 후회하셔.
      notes:
        - phrase: kicking himself
          meaning: 몹시 자책하는
          explanation: 잡을 수 있던 기회를 놓쳐 스스로에게 화가 날 때 써요.
    - id: s-5724-03
      speaker: Preston
      english: He shouldn't, considering that even professionals get currencies wrong about half the time.
      korean: 그러실 것 없어. 전문가도 환율은 절반쯤 틀리니까.
    - id: s-5724-04
      speaker: Yujin
      english: Maybe so, but the payment's due in twelve weeks, and somebody has to pick a day.
      korean: 그럴지도 모르지만 납부가 12주 뒤라 누군가는 날을 골라야 해.
    - id: s-5724-05
      speaker: Preston
      english: Not necessarily, since he could convert an equal amount every two weeks.
      korean: 꼭 그렇진 않아. 2주마다 같은 금액씩 바꾸셔도 되니까.
    - id: s-5724-06
      speaker: Yujin
      english: Wouldn't that guarantee that we miss out on the best possible rate?
      korean: 그러면 제일 좋은 환율은 확실히 놓치게 되는 거 아니야?
    - id: s-5724-07
      speaker: Preston
      english: Yes, but it also guarantees you won't get stuck with the worst one.
      korean: 맞아, 대신 최악의 환율에 전부 물리는 일도 확실히 없지.
    - id: s-5724-08
      speaker: Yujin
      english: I'll suggest it tonight, if only so that he can stop staring at his phone.
      korean: 아빠가 휴대폰 좀 그만 들여다보시게 하기 위해서라도 오늘 밤에 말씀드려 볼게.

- id: d-5725
  level: B2
  topic: Money
  title: Investing in a friend's restaurant
  voices: { Paloma: female, Declan: male }
  sentences:
    - id: s-5725-00
      speaker: Declan
      english: I'm offering a few close friends the chance to get in on the ground floor.
      korean: 친한 친구 몇 명한테만 초기에 투자할 기회를 주는 거야.
      notes:
        - phrase: on the ground floor
          meaning: 사업의 맨 처음 단계에
          explanation: get in과 함께 써서 유리한 초기에 참여한다는 뜻이 돼요.
    - id: s-5725-01
      speaker: Paloma
      english: I'm flattered, but would my twenty thousand be a loan or a share of the restaurant?
      korean: 고맙긴 한데 내 2만 달러는 빌려주는 돈이야, 식당 지분이야?
    - id: s-5725-02
      speaker: Declan
      english: I figured we could iron out those details later, given how long we've known each other.
      korean: 알고 지낸 세월이 있으니 그런 세부 사항은 나중에 정리하면 되겠다 싶었지.
      notes:
        - phrase: iron out
          meaning: (세부 문제를) 정리하다
          explanation: 다리미로 주름을 펴듯 남은 이견을 없앤다는 뜻이에요.
    - id: s-5725-03
      speaker: Paloma
      english: That's precisely why I'd want them settled now, while we still like each other.
      korean: 바로 그래서 서로 사이좋은 지금 정해 두고 싶은 거야.
    - id: s-5725-04
      speaker: Declan
      english: You've tasted my cooking, so you must know the place can't fail.
      korean: 내 요리 먹어 봤으니까 망할 리 없다는 거 알잖아.
    - id: s-5725-05
      speaker: Paloma
      english: Plenty of wonderful cooks go bankrupt, and that money is my entire safety net.
      korean: 훌륭한 요리사도 많이들 파산해. 그리고 그 돈은 내 안전망 전부야.
      notes:
        - phrase: safety net
          meaning: 안전망
          explanation: 곡예사 밑에 치는 그물에서 온 말로, 위기 때 기댈 돈이나 제도를 뜻해요.
    - id: s-5725-06
      speaker: Declan
      english: Is there anything I could say that would change your mind?
      korean: 내가 무슨 말을 하면 네 마음이 바뀔까?
    - id: s-5725-07
      speaker: Paloma
      english: No, I'm going to pass, but I'll gladly go over your budget for free.
      korean: 아니, 난 빠질게. 대신 예산은 기꺼이 공짜로 봐 줄게.
    - id: s-5725-08
      speaker: Declan
      english: I won't pretend I'm not disappointed, but I'll bring it over on Sunday.
      korean: 실망 안 한 척은 못 하겠지만 일요일에 가져갈게.

- id: d-5726
  level: B2
  topic: Money
  title: Money in a forgotten account
  voices: { Clerk: female, Ambrose: male }
  sentences:
    - id: s-5726-00
      speaker: Ambrose
      english: Your website says the state is holding unclaimed money in my name, which sounds far-fetched.
      korean: 홈페이지에 주 정부가 제 명의의 미수령금을 보관 중이라고 나오는데 믿기지가 않아서요.
      notes:
        - phrase: far-fetched
          meaning: 믿기 어려운
          explanation: 너무 억지스럽거나 있을 법하지 않은 이야기에 써요.
    - id: s-5726-01
      speaker: Clerk
      english: It's legitimate. Banks have to hand over accounts that have been dormant for years.
      korean: 사실입니다. 은행은 몇 년간 휴면 상태인 계좌를 넘기게 돼 있거든요.
    - id: s-5726-02
      speaker: Ambrose
      english: I must have opened it in college, so dare I ask how much it's grown to?
      korean: 대학 때 만든 계좌일 텐데 얼마로 불었는지 여쭤봐도 될까요?
    - id: s-5726-03
      speaker: Clerk
      english: Eleven dollars and forty cents, and the form needs to be notarized, which costs fifteen.
      korean: 11달러 40센트고요, 서류는 공증을 받으셔야 하는데 그게 15달러예요.

- id: d-5727
  level: B2
  topic: Money
  title: Lease it or buy it?
  voices: { Nikhil: male, Roberta: female }
  sentences:
    - id: s-5727-00
      speaker: Nikhil
      english: Leasing is two hundred a month cheaper than buying, so it seems like a no-brainer.
      korean: 리스가 사는 것보다 한 달에 200달러 싸니까 고민할 것도 없어 보여.
      notes:
        - phrase: a no-brainer
          meaning: 고민할 필요도 없는 일
          explanation: 머리를 쓸 필요가 없을 만큼 답이 뻔한 결정을 말해요.
    - id: s-5727-01
      speaker: Roberta
      english: You're comparing apples and oranges, because after three years you'd own nothing.
      korean: 그 둘은 그렇게 비교할 게 아니야. 3년 뒤에 네 소유로 남는 게 없잖아.
      notes:
        - phrase: apples and oranges
          meaning: 서로 비교할 수 없는 것들
          explanation: 조건이 달라서 나란히 놓고 따질 수 없다고 지적할 때 써요.
    - id: s-5727-02
      speaker: Nikhil
      english: True, but why would I want to own something that loses value every day?
      korean: 그렇긴 한데 매일 값이 떨어지는 걸 뭐 하러 소유해?
    - id: s-5727-03
      speaker: Roberta
      english: That loss in value is exactly what your lease payments are covering.
      korean: 그 떨어지는 값을 내는 게 바로 리스료야.
    - id: s-5727-04
      speaker: Roberta
      english: Besides, how many miles do they allow before the penalties kick in?
      korean: 게다가 몇 마일을 넘으면 위약금이 붙기 시작해?
      notes:
        - phrase: kick in
          meaning: 적용되기 시작하다
          explanation: 요금, 보험, 약효가 어느 시점부터 효력을 낼 때 써요.
    - id: s-5727-05
      speaker: Nikhil
      english: Ten thousand a year, and then it's twenty-five cents for every mile over.
      korean: 1년에 1만 마일이고 넘으면 1마일마다 25센트야.
    - id: s-5727-06
      speaker: Roberta
      english: Your commute alone must be close to twice that.
      korean: 너 출퇴근만 해도 그 두 배 가까이 될 텐데.
    - id: s-5727-07
      speaker: Nikhil
      english: That would be twenty-five hundred a year, which cancels out all the savings.
      korean: 그럼 1년에 2,500달러니까 아낀 돈이 고스란히 없어지네.
    - id: s-5727-08
      speaker: Nikhil
      english: I'll ask them to quote me on a three-year-old model instead.
      korean: 대신 3년 된 중고 모델로 견적을 내 달라고 해야겠다.

- id: d-5728
  level: B2
  topic: Money
  title: A bank error in my favor
  voices: { Corey: male, Ines: female }
  sentences:
    - id: s-5728-00
      speaker: Corey
      english: Hypothetically, if nine thousand dollars turned up in my account, would I have to mention it?
      korean: 만약에 말이야, 내 계좌에 9천 달러가 난데없이 들어와 있으면 알려야 할까?
      notes:
        - phrase: Hypothetically
          meaning: 가정해서 하는 말인데
          explanation: 실제 자기 일이면서 아닌 척 물을 때 농담처럼도 많이 써요.
    - id: s-5728-01
      speaker: Ines
      english: Hypothetically, the bank is bound to notice, and spending it could count as theft.
      korean: 만약에 그렇다면 은행은 틀림없이 알아챌 거고 그 돈을 쓰면 절도가 될 수 있어.
    - id: s-5728-02
      speaker: Corey
      english: In that case, I need to go return a hypothetical motorcycle.
      korean: 그렇다면 가상의 오토바이를 반품하러 가야겠다.

- id: d-5729
  level: B2
  topic: Money
  title: Life insurance for a stay-at-home dad
  voices: { Agent: male, Bridgette: female }
  sentences:
    - id: s-5729-00
      speaker: Bridgette
      english: Since I'm the breadwinner, I assumed I was the only one who needed life insurance.
      korean: 제가 생계를 책임지니까 생명 보험은 저만 들면 되는 줄 알았어요.
      notes:
        - phrase: breadwinner
          meaning: 생계를 책임지는 사람
          explanation: 성별과 상관없이 집안의 주된 수입을 버는 사람을 말해요.
    - id: s-5729-01
      speaker: Agent
      english: Add up what you'd pay someone to do everything your husband does, and you may reconsider.
      korean: 남편분이 하는 일을 전부 남에게 맡길 때 드는 돈을 합해 보시면 생각이 달라지실 거예요.

- id: d-5730
  level: B2
  topic: Money
  title: The card I never told you about
  voices: { Colleen: female, Andre: male }
  sentences:
    - id: s-5730-00
      speaker: Andre
      english: Before we apply for the mortgage, there's something I should have told you long ago.
      korean: 주택 대출을 신청하기 전에, 진작 말했어야 하는 게 있어.
    - id: s-5730-01
      speaker: Andre
      english: I racked up fourteen thousand dollars on a card while I was out of work.
      korean: 실직해 있는 동안 카드 빚이 1만 4천 달러 쌓였어.
      notes:
        - phrase: racked up
          meaning: (빚을) 잔뜩 쌓았다
          explanation: 빚, 벌금, 점수처럼 계속 누적되는 것에 쓰는 구어예요.
    - id: s-5730-02
      speaker: Colleen
      english: You told me your severance was covering everything, and I took you at your word.
      korean: 퇴직 위로금으로 다 충당된다고 했잖아. 난 그 말을 그대로 믿었어.
      notes:
        - phrase: took you at your word
          meaning: 네 말을 그대로 믿었다
          explanation: 따로 확인하지 않고 상대의 말을 사실로 받아들였다는 뜻이에요.
    - id: s-5730-03
      speaker: Andre
      english: I kept thinking I'd clear it before you found out, but the interest just snowballed.
      korean: 들키기 전에 갚으면 된다고 계속 생각했는데 이자가 눈덩이처럼 불어났어.
    - id: s-5730-04
      speaker: Colleen
      english: I can cope with the debt, but not with being kept in the dark for two years.
      korean: 빚은 감당할 수 있어도 2년 동안 나만 모르고 있었던 건 감당이 안 돼.
      notes:
        - phrase: kept in the dark
          meaning: 아무것도 모르는 채로 있게 된
          explanation: 누군가 일부러 알려 주지 않았다는 뜻이 담겨 있어요.
    - id: s-5730-05
      speaker: Andre
      english: I was ashamed, which I realize is an explanation rather than an excuse.
      korean: 부끄러웠어. 그게 이유는 돼도 변명은 안 된다는 거 알아.
    - id: s-5730-06
      speaker: Colleen
      english: Is that all of it? Because I can't go through this conversation twice.
      korean: 그게 전부야? 이런 대화를 두 번은 못 하겠어서 그래.
    - id: s-5730-07
      speaker: Andre
      english: That's every cent, and I've printed the statements so you can see for yourself.
      korean: 한 푼도 안 빼고 그게 다야. 직접 볼 수 있게 명세서도 뽑아 놨어.
    - id: s-5730-08
      speaker: Colleen
      english: The house will have to wait, and I'd like to read these alone.
      korean: 집은 미뤄야겠다. 그리고 이건 혼자 읽고 싶어.
