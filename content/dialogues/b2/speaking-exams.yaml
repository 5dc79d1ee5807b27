- id: d-6500
  level: B2
  topic: Speaking Exams
  title: Does competition bring out our best?
  voices: { Examiner: female, Junseo: male }
  sentences:
    - id: s-6500-00
      speaker: Examiner
      english: Some people believe that competition brings out the best in us, but what's your view?
      korean: 경쟁이 사람의 가장 좋은 면을 끌어낸다고 믿는 사람들도 있는데, 어떻게 보나요?
      notes:
        - phrase: brings out the best
          meaning: 가장 좋은 면을 끌어내다
          explanation: 누구의 장점인지는 in 뒤에 말해요. best를 worst로 바꾸면 반대 뜻이에요.
    - id: s-6500-01
      speaker: Junseo
      english: I'd agree up to a point, but it depends on what happens to the losers.
      korean: 어느 정도까지는 동의하지만 진 사람이 어떻게 되느냐에 달려 있습니다.
      notes:
        - phrase: up to a point
          meaning: 어느 정도까지는
          explanation: 부분적으로만 동의하며 곧 단서를 달겠다는 신호예요.
    - id: s-6500-02
      speaker: Junseo
      english: When you can afford to lose, competing encourages you to take risks and improve.
      korean: 져도 괜찮을 때는 경쟁이 위험을 감수하고 발전하도록 북돋웁니다.
    - id: s-6500-03
      speaker: Junseo
      english: When the stakes are too high, though, people just try to avoid mistakes.
      korean: 하지만 걸린 것이 너무 크면 사람들은 실수를 피하려고만 합니다.
      notes:
        - phrase: the stakes
          meaning: 걸려 있는 것
          explanation: 원래 내기에 건 돈이에요. 결과가 중대한 시험은 a high-stakes test라고 해요.
    - id: s-6500-04
      speaker: Examiner
      english: Could you give me an example of what you mean by that?
      korean: 그게 무슨 뜻인지 예를 들어 주시겠어요?
    - id: s-6500-05
      speaker: Junseo
      english: At my high school, we were ranked so strictly that nobody would share their notes.
      korean: 제가 다닌 고등학교는 석차를 워낙 엄격히 매겨서 아무도 필기를 보여 주려 하지 않았습니다.
    - id: s-6500-06
      speaker: Junseo
      english: We all got good grades, but at the expense of our curiosity.
      korean: 모두 성적은 좋았지만 그 대가로 호기심을 잃었습니다.
      notes:
        - phrase: at the expense of
          meaning: ~을 희생하여
          explanation: 하나를 얻느라 잃은 것을 밝혀 양면을 보여 줄 때 써요.
    - id: s-6500-07
      speaker: Examiner
      english: Wouldn't students simply stop making an effort without that pressure?
      korean: 그런 압박이 없으면 학생들이 그냥 노력을 그만두지 않을까요?
    - id: s-6500-08
      speaker: Junseo
      english: A few might, but look at how hard people work at hobbies nobody grades.
      korean: 일부는 그렇겠지만 아무도 점수를 안 매기는 취미에 사람들이 얼마나 열심인지 보십시오.
    - id: s-6500-09
      speaker: Examiner
      english: So where would you say the right balance lies?
      korean: 그럼 적절한 균형점은 어디에 있다고 보나요?
    - id: s-6500-10
      speaker: Junseo
      english: I'd keep the competition, but make sure there's always a second chance.
      korean: 경쟁은 그대로 두되 언제나 두 번째 기회가 있도록 하겠습니다.

- id: d-6501
  level: B2
  topic: Speaking Exams
  title: In my country or in general?
  voices: { Examiner: male, Chaeyoung: female }
  sentences:
    - id: s-6501-00
      speaker: Examiner
      english: To what extent have attitudes toward growing old changed in recent decades?
      korean: 최근 수십 년간 나이 듦에 대한 태도가 어느 정도나 바뀌었나요?
      notes:
        - phrase: To what extent
          meaning: 어느 정도까지
          explanation: 예, 아니요가 아니라 정도를 따져서 답하라는 질문이에요.
    - id: s-6501-01
      speaker: Chaeyoung
      english: Just so I'm clear, are you asking about my own country or the world in general?
      korean: 확실히 해 두려고 여쭙는데, 우리나라에 대해 물으시는 겁니까, 세계 전반에 대해 물으시는 겁니까?

- id: d-6502
  level: B2
  topic: Speaking Exams
  title: Stuck at the same score
  voices: { Coach: female, Minkyu: male }
  sentences:
    - id: s-6502-00
      speaker: Minkyu
      english: I've taken the test four times, and my score hasn't budged an inch.
      korean: 시험을 네 번 봤는데 점수가 꿈쩍도 안 해요.
      notes:
        - phrase: hasn't budged
          meaning: 꿈쩍도 안 했다
          explanation: budge는 주로 부정문에 써요. 고집을 안 꺾는 사람에게도 어울려요.
    - id: s-6502-01
      speaker: Coach
      english: You've hit a plateau, which is very common at your level.
      korean: 정체기가 온 건데, 그 수준에서는 아주 흔한 일이에요.
      notes:
        - phrase: hit a plateau
          meaning: 정체기에 접어들다
          explanation: plateau는 평평한 고원이에요. 실력이나 체중이 한동안 그대로일 때 써요.
    - id: s-6502-02
      speaker: Minkyu
      english: But I hardly make any mistakes anymore, so what more do they want?
      korean: 그런데 이제 실수도 거의 안 하는데 뭘 더 바라는 걸까요?
    - id: s-6502-03
      speaker: Coach
      english: That's precisely the problem, because you only attempt sentences you're sure of.
      korean: 바로 그게 문제예요, 확실한 문장만 시도하시니까요.
    - id: s-6502-04
      speaker: Minkyu
      english: I'd always assumed that accuracy was what counted most.
      korean: 저는 늘 정확성이 제일 중요한 줄 알았어요.
    - id: s-6502-05
      speaker: Coach
      english: It counts, but they also need to hear you speculate, compare, and imagine.
      korean: 중요하죠, 하지만 추측하고 비교하고 상상하는 것도 들려줘야 해요.
    - id: s-6502-06
      speaker: Coach
      english: Tell me why you became a pharmacist, and include something that didn't happen.
      korean: 왜 약사가 됐는지 말하되 일어나지 않은 일을 하나 넣어 보세요.
    - id: s-6502-07
      speaker: Minkyu
      english: If my father hadn't gotten sick, I might have gone into architecture instead.
      korean: 아버지가 편찮으시지 않았다면 저는 건축 쪽으로 갔을지도 몰라요.
      notes:
        - phrase: might have gone into
          meaning: ~ 분야로 갔을지도 모른다
          explanation: 과거에 대한 가정의 결과가 불확실하면 would 대신 might를 써요.
    - id: s-6502-08
      speaker: Coach
      english: That one sentence showed me more range than your entire last recording.
      korean: 그 한 문장이 지난번 녹음 전체보다 더 폭넓은 표현력을 보여 줬어요.
    - id: s-6502-09
      speaker: Minkyu
      english: I'm bound to slip up more often if I talk like that.
      korean: 그렇게 말하면 분명 실수가 더 잦아질 텐데요.
      notes:
        - phrase: slip up
          meaning: 작은 실수를 하다
          explanation: 몰라서가 아니라 부주의로 삐끗하는 실수를 말해요.
    - id: s-6502-10
      speaker: Coach
      english: For a few weeks you will, so don't book another test until spring.
      korean: 몇 주 동안은 그럴 테니까 봄까지는 시험을 또 접수하지 마세요.

- id: d-6503
  level: B2
  topic: Speaking Exams
  title: Is advertising harmful?
  voices: { Examiner: male, Sera: female }
  sentences:
    - id: s-6503-00
      speaker: Examiner
      english: Would you say advertising informs people, or does it mainly manipulate them?
      korean: 광고는 사람들에게 정보를 준다고 보나요, 아니면 주로 조종한다고 보나요?
    - id: s-6503-01
      speaker: Sera
      english: It arguably does both, although the balance has shifted over time.
      korean: 둘 다 한다고 볼 수 있지만 시간이 지나며 비중이 달라졌습니다.
      notes:
        - phrase: arguably
          meaning: ~라고 볼 수 있다
          explanation: 반론이 있을 수 있어도 충분히 주장할 만하다는 뜻이에요.
    - id: s-6503-02
      speaker: Sera
      english: Older ads tended to describe the product, whereas today's describe who you could become.
      korean: 예전 광고는 제품을 설명하는 편이었지만 요즘 광고는 우리가 어떤 사람이 될 수 있는지를 말합니다.
    - id: s-6503-03
      speaker: Examiner
      english: Most people insist that they aren't influenced by it at all.
      korean: 대부분의 사람은 광고에 전혀 영향을 받지 않는다고 주장하는데요.
    - id: s-6503-04
      speaker: Sera
      english: If that were the case, companies would hardly spend billions on it.
      korean: 그게 사실이라면 기업들이 거기에 막대한 돈을 쓸 리가 없습니다.
      notes:
        - phrase: If that were the case
          meaning: 그게 사실이라면
          explanation: 상대 주장을 일단 가정한 뒤 모순을 드러내는 반박 방식이에요.
    - id: s-6503-05
      speaker: Sera
      english: I like to think I'm immune, and yet I own three hiking jackets.
      korean: 저도 영향을 안 받는다고 생각하고 싶지만 등산 재킷이 세 벌이나 있습니다.
      notes:
        - phrase: and yet
          meaning: 그런데도
          explanation: but보다 뜻밖이라는 느낌을 강하게 실어요.
    - id: s-6503-06
      speaker: Sera
      english: The highest thing I've climbed this year is the stairs to this room.
      korean: 올해 제가 오른 가장 높은 곳은 이 방으로 오는 계단입니다.

- id: d-6504
  level: B2
  topic: Speaking Exams
  title: A full interview about time
  voices: { Examiner: female, Hyunjin: male }
  sentences:
    - id: s-6504-00
      speaker: Examiner
      english: In this first part, I'd like to ask you a few questions about time.
      korean: 첫 번째 파트에서는 시간에 대해 몇 가지 질문을 드릴게요.
    - id: s-6504-01
      speaker: Examiner
      english: Would you describe yourself as a punctual person?
      korean: 본인이 시간을 잘 지키는 사람이라고 생각하나요?
    - id: s-6504-02
      speaker: Hyunjin
      english: Almost to a fault, since I'd rather wait half an hour than keep someone waiting.
      korean: 남을 기다리게 하느니 30분을 기다리는 쪽이라 지나칠 정도로 그렇습니다.
      notes:
        - phrase: to a fault
          meaning: 지나칠 정도로
          explanation: 장점이 도를 넘어 흠이 될 지경이라는 뜻이에요. generous to a fault처럼 써요.
    - id: s-6504-03
      speaker: Examiner
      english: Have you always been that way, or is it something you've learned?
      korean: 원래 그랬나요, 아니면 배워서 그렇게 된 건가요?
    - id: s-6504-04
      speaker: Hyunjin
      english: It was drilled into me in the army, and the habit simply stuck.
      korean: 군대에서 몸에 배도록 훈련받았고 그 습관이 그대로 남았습니다.
      notes:
        - phrase: drilled into me
          meaning: 반복해서 주입받은
          explanation: 되풀이해 가르쳐서 잊을 수 없게 됐다는 뜻이에요.
    - id: s-6504-05
      speaker: Examiner
      english: Now I'd like you to talk about an occasion when you had to wait for something.
      korean: 이제 무언가를 기다려야 했던 때에 대해 말씀해 주세요.
    - id: s-6504-06
      speaker: Examiner
      english: You have up to two minutes, and I'll tell you when to stop.
      korean: 시간은 최대 2분이고 멈출 때는 제가 알려 드릴게요.
    - id: s-6504-07
      speaker: Hyunjin
      english: The occasion that stands out is waiting for a persimmon tree to bear fruit.
      korean: 가장 기억에 남는 일은 감나무에 열매가 열리기를 기다린 것입니다.
      notes:
        - phrase: stands out
          meaning: 두드러지다
          explanation: 여러 기억 중 유독 선명한 하나를 고르며 답을 시작할 때 좋아요.
    - id: s-6504-08
      speaker: Hyunjin
      english: My grandfather and I planted it when I was about eleven years old.
      korean: 제가 열한 살쯤 됐을 때 할아버지와 함께 심었습니다.
    - id: s-6504-09
      speaker: Hyunjin
      english: I was under the impression that we'd be eating persimmons by the fall.
      korean: 저는 가을이면 감을 먹게 될 줄로만 알았습니다.
      notes:
        - phrase: under the impression
          meaning: ~인 줄로 아는
          explanation: 나중에 틀린 것으로 드러난 믿음에 흔히 써요.
    - id: s-6504-10
      speaker: Hyunjin
      english: What he'd neglected to mention was that it would take seven years.
      korean: 할아버지가 빼놓고 말씀 안 하신 건 7년이 걸린다는 사실이었습니다.
    - id: s-6504-11
      speaker: Hyunjin
      english: I checked it on every visit at first, but I gradually lost interest.
      korean: 처음에는 갈 때마다 살펴봤지만 차츰 흥미를 잃었습니다.
    - id: s-6504-12
      speaker: Hyunjin
      english: By the time I left for college, it had completely slipped my mind.
      korean: 대학에 가려고 집을 떠날 무렵에는 까맣게 잊고 있었습니다.
      notes:
        - phrase: slipped my mind
          meaning: 잊어버렸다
          explanation: 잊힌 일이 주어가 되어 머리에서 빠져나갔다고 표현해요.
    - id: s-6504-13
      speaker: Hyunjin
      english: Then, out of the blue, a box arrived at my dormitory with five persimmons inside.
      korean: 그러다 난데없이 감 다섯 개가 든 상자가 기숙사에 도착했습니다.
      notes:
        - phrase: out of the blue
          meaning: 난데없이
          explanation: 맑은 하늘에 벼락이 치듯 예고 없이 일어난 일에 써요.
    - id: s-6504-14
      speaker: Hyunjin
      english: It turned out he'd sent the entire harvest and hadn't kept a single one.
      korean: 알고 보니 수확한 것을 전부 보내고 하나도 남겨 두지 않으신 거였습니다.
    - id: s-6504-15
      speaker: Hyunjin
      english: Looking back, I realize he was the one who had really been waiting.
      korean: 돌이켜 보면 정말로 기다려 온 사람은 할아버지였다는 걸 깨닫습니다.
    - id: s-6504-16
      speaker: Examiner
      english: Thank you, and is the tree still there today?
      korean: 고맙습니다, 그 나무는 지금도 있나요?
    - id: s-6504-17
      speaker: Hyunjin
      english: It is, and these days I'm the one who mails the boxes.
      korean: 네, 있습니다. 요즘은 제가 상자를 부칩니다.
    - id: s-6504-18
      speaker: Examiner
      english: Let's consider the topic more broadly, starting with whether people are less patient now.
      korean: 주제를 더 넓혀서, 요즘 사람들이 참을성이 줄었는지부터 생각해 보죠.
    - id: s-6504-19
      speaker: Hyunjin
      english: It's tempting to say so, but I suspect it's our expectations that have changed.
      korean: 그렇다고 말하고 싶어지지만 바뀐 것은 우리의 기대치가 아닐까 합니다.
      notes:
        - phrase: It's tempting to say
          meaning: ~라고 말하고 싶어지지만
          explanation: 뻔한 답을 먼저 인정하고 더 깊은 답으로 넘어가는 틀이에요.
    - id: s-6504-20
      speaker: Hyunjin
      english: Once you've had groceries delivered overnight, two days feels like an insult.
      korean: 장 본 것을 하룻밤 만에 받아 보고 나면 이틀은 모욕처럼 느껴집니다.
    - id: s-6504-21
      speaker: Examiner
      english: Is that necessarily a bad thing, given that it pushes services to improve?
      korean: 그 덕에 서비스가 나아진다는 걸 생각하면 그게 꼭 나쁜 일일까요?
      notes:
        - phrase: given that
          meaning: ~임을 고려하면
          explanation: 이미 사실로 인정되는 내용을 판단의 전제로 깔아요.
    - id: s-6504-22
      speaker: Hyunjin
      english: Not in itself, and I certainly don't miss standing in line at the bank.
      korean: 그 자체로는 나쁘지 않고, 은행에서 줄 서던 때가 그립지도 않습니다.
    - id: s-6504-23
      speaker: Hyunjin
      english: The danger comes when we expect the same speed from things that can't be rushed.
      korean: 서두를 수 없는 일에까지 같은 속도를 기대할 때 위험해집니다.
    - id: s-6504-24
      speaker: Examiner
      english: What sort of things do you have in mind?
      korean: 어떤 일들을 염두에 두고 있나요?
    - id: s-6504-25
      speaker: Hyunjin
      english: Earning someone's trust, recovering from an illness, or learning a language, for that matter.
      korean: 누군가의 신뢰를 얻는 일, 병에서 회복하는 일, 그리고 따지고 보면 언어를 배우는 일도 그렇습니다.
      notes:
        - phrase: for that matter
          meaning: 그 점에서는 ~도 마찬가지
          explanation: 방금 한 말이 또 다른 대상에도 들어맞는다고 덧붙일 때 써요.
    - id: s-6504-26
      speaker: Examiner
      english: Do you think patience is something that schools could actually teach?
      korean: 인내심은 학교에서 실제로 가르칠 수 있는 것이라고 생각하나요?
    - id: s-6504-27
      speaker: Hyunjin
      english: I doubt it can be taught directly, but it can certainly be practiced.
      korean: 직접 가르칠 수 있을지는 의문이지만 연습은 분명히 할 수 있습니다.
    - id: s-6504-28
      speaker: Hyunjin
      english: Children could be given one project that lasts a year instead of a week.
      korean: 아이들에게 일주일이 아니라 1년이 걸리는 과제를 하나 줄 수 있을 겁니다.
    - id: s-6504-29
      speaker: Examiner
      english: Some would say that children would just lose interest, as you did.
      korean: 본인이 그랬듯이 아이들이 그냥 흥미를 잃을 거라고 하는 사람도 있을 텐데요.
    - id: s-6504-30
      speaker: Hyunjin
      english: That's a fair point, so they'd need an adult who keeps watering the tree.
      korean: 타당한 지적입니다. 그래서 나무에 계속 물을 주는 어른이 필요할 겁니다.
    - id: s-6504-31
      speaker: Hyunjin
      english: Ultimately, I think we learn patience by watching someone else show it.
      korean: 결국 인내심은 다른 사람이 보여 주는 것을 보며 배운다고 생각합니다.
      notes:
        - phrase: Ultimately
          meaning: 결국
          explanation: 여러 면을 따져 본 뒤 가장 근본적인 결론을 내릴 때 써요.
    - id: s-6504-32
      speaker: Examiner
      english: Thank you very much, and that brings us to the end of the speaking test.
      korean: 대단히 고맙습니다, 이것으로 말하기 시험을 마칩니다.

- id: d-6505
  level: B2
  topic: Speaking Exams
  title: Too many idioms
  voices: { Sangmin: male, Tutor: female }
  sentences:
    - id: s-6505-00
      speaker: Sangmin
      english: It was raining cats and dogs, but I was over the moon and cool as a cucumber.
      korean: 비가 억수같이 쏟아졌지만 저는 하늘을 날 듯이 기뻤고 태연자약했어요.
    - id: s-6505-01
      speaker: Tutor
      english: That's three idioms in one breath, and I still have no idea what happened.
      korean: 한 호흡에 관용구가 세 개인데 무슨 일이 있었는지는 여전히 모르겠네요.
    - id: s-6505-02
      speaker: Sangmin
      english: I was told that sprinkling them in would make me sound more advanced.
      korean: 그런 걸 군데군데 넣으면 더 고급스럽게 들린다고 들었거든요.
    - id: s-6505-03
      speaker: Tutor
      english: One that fits will, but any more than that comes across as forced.
      korean: 딱 맞는 하나는 그렇지만 그 이상은 억지스럽게 들려요.
      notes:
        - phrase: comes across as
          meaning: ~하게 비치다
          explanation: 내 의도와 상관없이 상대가 받는 인상을 말해요.

- id: d-6506
  level: B2
  topic: Speaking Exams
  title: Describing a graph of commuters
  voices: { Examiner: male, Yewon: female }
  sentences:
    - id: s-6506-00
      speaker: Examiner
      english: Please summarize this practice graph as though you were briefing your colleagues.
      korean: 동료들에게 보고하듯이 이 연습용 그래프를 요약해 주세요.
    - id: s-6506-01
      speaker: Yewon
      english: The graph tracks how people in one city got to work over twenty years.
      korean: 이 그래프는 한 도시 사람들이 20년간 어떻게 출근했는지를 보여 줍니다.
    - id: s-6506-02
      speaker: Yewon
      english: The most striking feature is that cycling more than tripled during that period.
      korean: 가장 눈에 띄는 특징은 그 기간에 자전거 이용이 세 배 넘게 늘었다는 점입니다.
      notes:
        - phrase: more than tripled
          meaning: 세 배 넘게 늘었다
          explanation: more than을 동사 바로 앞에 놓을 수 있어요. 두 배는 doubled예요.
    - id: s-6506-03
      speaker: Yewon
      english: Driving, by contrast, peaked at sixty percent and then declined steadily.
      korean: 반면 자가용은 60퍼센트로 정점을 찍은 뒤 꾸준히 줄었습니다.
      notes:
        - phrase: peaked at
          meaning: ~에서 정점을 찍었다
          explanation: 최고 수치는 at, 그 시기는 in 뒤에 말해요.
    - id: s-6506-04
      speaker: Yewon
      english: Bus use dipped briefly before leveling off at roughly a quarter.
      spoken: Bus yooss dipped briefly before leveling off at roughly a quarter.
      korean: 버스 이용은 잠깐 줄었다가 약 4분의 1 선에서 안정됐습니다.
      notes:
        - phrase: leveling off
          meaning: 변동 없이 안정되는
          explanation: 오르내리던 수치가 평평해지는 구간을 묘사해요.
    - id: s-6506-05
      speaker: Examiner
      english: What do you suppose accounts for the rise in cycling?
      korean: 자전거 이용이 늘어난 이유는 무엇이라고 짐작하나요?
    - id: s-6506-06
      speaker: Yewon
      english: New bike lanes would be my guess, but the graph alone can't tell us that.
      korean: 새 자전거 도로 때문이라고 짐작하지만 그래프만으로는 알 수 없습니다.
    - id: s-6506-07
      speaker: Yewon
      english: I'd want to see fuel prices before drawing any firm conclusions.
      korean: 확실한 결론을 내리기 전에 유가를 확인해 보고 싶습니다.

- id: d-6507
  level: B2
  topic: Speaking Exams
  title: What makes a job worth keeping?
  voices: { Examiner: female, Doyoon: male, Matteo: male-2 }
  sentences:
    - id: s-6507-00
      speaker: Examiner
      english: Here are five things that might make someone stay in a job.
      korean: 여기 한 직장에 계속 다니게 할 만한 요인이 다섯 가지 있어요.
    - id: s-6507-01
      speaker: Examiner
      english: Discuss how important each one is, and try to agree on which matters most.
      korean: 각각이 얼마나 중요한지 논의하고 무엇이 가장 중요한지 합의해 보세요.
    - id: s-6507-02
      speaker: Matteo
      english: To state the obvious, nobody would show up on Monday without a salary.
      korean: 뻔한 얘기부터 하자면 월급이 없으면 월요일에 아무도 안 나오겠죠.
      notes:
        - phrase: To state the obvious
          meaning: 뻔한 얘기지만
          explanation: 누구나 아는 사실을 논의의 출발점으로 삼을 때 써요.
    - id: s-6507-03
      speaker: Doyoon
      english: Granted, but I'd argue that pay explains why people join, not why they stay.
      korean: 그건 인정하지만 급여는 입사하는 이유지 남는 이유는 아니라고 봐요.
      notes:
        - phrase: Granted
          meaning: 그건 인정하지만
          explanation: 상대 말의 일부를 한 단어로 받아들이고 but으로 넘어가요.
    - id: s-6507-04
      speaker: Matteo
      english: That's easy to say until a competitor offers you thirty percent more.
      korean: 경쟁사가 30퍼센트를 더 준다고 하기 전까지는 그렇게 말하기 쉽죠.
    - id: s-6507-05
      speaker: Doyoon
      english: Oddly enough, I turned down an offer like that because I trusted my manager.
      korean: 공교롭게도 저는 상사를 믿어서 그런 제안을 거절한 적이 있어요.
    - id: s-6507-06
      speaker: Matteo
      english: Really? What did your manager do to earn that kind of loyalty?
      korean: 정말요? 상사가 어떻게 했길래 그렇게까지 의리를 지켰어요?
    - id: s-6507-07
      speaker: Doyoon
      english: She took the blame when things went wrong and gave us the credit otherwise.
      korean: 일이 잘못되면 책임을 지고 잘되면 공을 저희에게 돌렸어요.
    - id: s-6507-08
      speaker: Matteo
      english: That ties in with the point about growth, since you can't learn if you're scared.
      korean: 겁먹으면 배울 수 없으니 그건 성장이라는 항목과도 이어지네요.
      notes:
        - phrase: ties in with
          meaning: ~와 이어지다
          explanation: 상대의 말을 다음 항목과 연결해 토론을 끌고 갈 때 좋아요.
    - id: s-6507-09
      speaker: Doyoon
      english: Exactly, although we haven't touched on flexible hours or job security yet.
      korean: 맞아요, 다만 유연 근무와 고용 안정은 아직 다루지 않았어요.
      notes:
        - phrase: touched on
          meaning: 잠깐 다뤘다
          explanation: 깊이 들어가지 않고 언급만 한다는 뜻이에요.
    - id: s-6507-10
      speaker: Matteo
      english: For parents of young children, flexibility probably outweighs everything else.
      korean: 어린 자녀를 둔 부모에게는 아마 유연성이 다른 모든 것보다 중요할 거예요.
      notes:
        - phrase: outweighs
          meaning: ~보다 더 중요하다
          explanation: 저울에 달면 더 무겁다는 뜻이에요. than 없이 비교 대상을 바로 써요.
    - id: s-6507-11
      speaker: Doyoon
      english: And security is one of those things you only notice once it's gone.
      korean: 그리고 안정성은 없어지고 나서야 알아차리는 것 중 하나고요.
    - id: s-6507-12
      speaker: Examiner
      english: You have about a minute left to come to a decision.
      korean: 결론을 내릴 시간이 1분쯤 남았어요.
    - id: s-6507-13
      speaker: Doyoon
      english: Could we say the manager, given that flexibility and growth both depend on that person?
      korean: 유연성과 성장이 다 그 사람에게 달렸으니 상사라고 해도 될까요?
    - id: s-6507-14
      speaker: Matteo
      english: You've almost won me over, but a kind boss doesn't pay the rent.
      korean: 거의 설득될 뻔했지만 친절한 상사가 집세를 내 주지는 않죠.
      notes:
        - phrase: won me over
          meaning: 나를 설득했다
          explanation: 반대하던 사람의 마음을 얻어 자기편으로 만든다는 뜻이에요.
    - id: s-6507-15
      speaker: Doyoon
      english: Then perhaps we'll have to agree to disagree on first place.
      korean: 그럼 1위에 대해서는 서로 의견이 다르다는 걸로 해야겠네요.
    - id: s-6507-16
      speaker: Examiner
      english: That's perfectly acceptable, and we'll leave it there.
      korean: 그래도 전혀 문제없습니다. 여기까지 하겠습니다.

- id: d-6508
  level: B2
  topic: Speaking Exams
  title: A subject I know nothing about
  voices: { Examiner: male, Bokyung: female }
  sentences:
    - id: s-6508-00
      speaker: Examiner
      english: How do you think farming will change over the next fifty years?
      korean: 앞으로 50년 동안 농업이 어떻게 바뀔 거라고 생각하나요?
    - id: s-6508-01
      speaker: Bokyung
      english: I'm no expert, having never kept so much as a houseplant alive.
      korean: 화분 하나 살려 본 적이 없으니 저는 전문가와는 거리가 멉니다.
    - id: s-6508-02
      speaker: Bokyung
      english: But if I had to hazard a guess, much of it will move indoors.
      korean: 하지만 굳이 추측해 본다면 상당 부분이 실내로 옮겨 갈 것입니다.
      notes:
        - phrase: hazard a guess
          meaning: 틀릴 셈 치고 추측하다
          explanation: 모르는 주제에서도 침묵하지 않고 답을 이어 가게 해 줘요.
    - id: s-6508-03
      speaker: Bokyung
      english: The less predictable the weather becomes, the more sense that makes.
      korean: 날씨를 예측하기 어려워질수록 그 편이 더 합리적이기 때문입니다.

- id: d-6509
  level: B2
  topic: Speaking Exams
  title: "Role-play: a course that changed"
  voices: { Examiner: male, Jiwoo: female }
  sentences:
    - id: s-6509-00
      speaker: Examiner
      english: You paid for a classroom course that's been moved online, and I'm the director.
      korean: 수강료를 낸 대면 강좌가 온라인으로 바뀐 상황이고, 저는 원장이에요.
    - id: s-6509-01
      speaker: Jiwoo
      english: Thanks for seeing me, and I should say that I have no complaints about the teacher.
      korean: 시간 내 주셔서 감사합니다. 강사님께는 아무 불만이 없다는 것부터 말씀드릴게요.
    - id: s-6509-02
      speaker: Jiwoo
      english: My concern is that I signed up specifically because the course was in person.
      korean: 제가 문제 삼는 건 바로 대면 수업이라서 등록했다는 점이에요.
      notes:
        - phrase: My concern is that
          meaning: 제가 우려하는 점은
          explanation: 상대를 탓하지 않고 불만을 꺼내는 차분한 방법이에요.
    - id: s-6509-03
      speaker: Examiner
      english: I sympathize, but our terms do allow us to change the format.
      korean: 마음은 이해하지만 약관상 수업 방식은 바꿀 수 있게 돼 있어요.
    - id: s-6509-04
      speaker: Jiwoo
      english: That may be so, but you sell the online version for two hundred dollars less.
      korean: 그럴지도 모르지만 온라인 강좌는 200달러 더 싸게 파시잖아요.
    - id: s-6509-05
      speaker: Jiwoo
      english: It seems only fair that you refund the difference.
      korean: 차액은 환불해 주시는 게 마땅해 보여요.
      notes:
        - phrase: only fair
          meaning: 마땅한
          explanation: 여기서 only는 '겨우'가 아니라 그게 당연하다는 뜻을 더해요.
    - id: s-6509-06
      speaker: Examiner
      english: If I did that for you, I'd have to do it for the whole class.
      korean: 한 분께 그렇게 해 드리면 반 전체에 해 드려야 해요.
    - id: s-6509-07
      speaker: Jiwoo
      english: With all due respect, that sounds like a reason to do it.
      korean: 외람되지만 그건 오히려 그렇게 하셔야 할 이유로 들리는데요.
      notes:
        - phrase: With all due respect
          meaning: 외람되지만
          explanation: 정중한 형식이지만 강한 반대가 뒤따른다는 신호라 아껴 써야 해요.
    - id: s-6509-08
      speaker: Examiner
      english: A refund is out of the question, but I could offer two private lessons.
      korean: 환불은 불가능하지만 개인 수업 두 번은 제공할 수 있어요.
      notes:
        - phrase: out of the question
          meaning: 논의의 여지도 없는
          explanation: 불가능하다는 뜻이에요. 의심할 여지가 없다는 without question과 구별하세요.
    - id: s-6509-09
      speaker: Jiwoo
      english: Make it four, held in person, and I'll consider the matter settled.
      korean: 대면으로 네 번 해 주시면 이 문제는 해결된 걸로 할게요.
    - id: s-6509-10
      speaker: Examiner
      english: Let's say three, and I'll put that in writing today.
      korean: 세 번으로 하고, 오늘 서면으로 남겨 드리죠.
    - id: s-6509-11
      speaker: Jiwoo
      english: Three is acceptable, provided I can choose the dates.
      korean: 날짜를 제가 고를 수 있다면 세 번도 괜찮아요.

- id: d-6510
  level: B2
  topic: Speaking Exams
  title: Do I have to lose my accent?
  voices: { Hyejin: female, Coach: male }
  sentences:
    - id: s-6510-00
      speaker: Hyejin
      english: Be straight with me. Is my accent what's holding my score back?
      korean: 솔직히 말해 주세요. 제 점수의 발목을 잡는 게 억양인가요?
      notes:
        - phrase: holding my score back
          meaning: 점수의 발목을 잡는
          explanation: hold back은 더 나아갈 수 있는 것을 붙잡아 둔다는 뜻이에요.
    - id: s-6510-01
      speaker: Coach
      english: You're not marked down for sounding Korean, only for being hard to follow.
      korean: 한국 사람처럼 들린다고 감점되지는 않고, 알아듣기 어려울 때만 감점돼요.
      notes:
        - phrase: marked down
          meaning: 감점된
          explanation: 이유는 for 뒤에 말해요. 가게에서는 가격을 내렸다는 뜻이에요.
    - id: s-6510-02
      speaker: Hyejin
      english: I've spent months in front of a mirror trying to perfect my R.
      spoken: I've spent months in front of a mirror trying to perfekt my R.
      korean: 거울 앞에서 R 발음을 완벽하게 하려고 몇 달을 보냈는데요.
    - id: s-6510-03
      speaker: Coach
      english: Your R is fine, but you give every word exactly the same weight.
      korean: R은 괜찮은데 모든 단어에 똑같이 힘을 주고 계세요.
    - id: s-6510-04
      speaker: Coach
      english: Listeners rely on stress to work out which part of the sentence matters.
      korean: 듣는 사람은 강세에 기대어 문장의 어느 부분이 중요한지 파악해요.
    - id: s-6510-05
      speaker: Hyejin
      english: So all this time I've been barking up the wrong tree.
      korean: 그럼 그동안 내내 헛다리를 짚고 있었던 거네요.
      notes:
        - phrase: barking up the wrong tree
          meaning: 헛다리를 짚는
          explanation: 사냥개가 엉뚱한 나무를 보고 짖는 모습에서 나온 말이에요.
    - id: s-6510-06
      speaker: Coach
      english: It wasn't wasted, but this week, underline two words per sentence and lean on them.
      korean: 헛수고는 아니었지만 이번 주에는 문장마다 두 단어에 밑줄을 긋고 거기에 힘을 주세요.

- id: d-6511
  level: B2
  topic: Speaking Exams
  title: Summarize the lecture
  voices: { Professor: male, Examiner: male-2, Nayoung: female }
  sentences:
    - id: s-6511-00
      speaker: Examiner
      english: Listen to part of a lecture, and then summarize it in your own words.
      korean: 강의의 일부를 듣고 자신의 말로 요약하세요.
      notes:
        - phrase: in your own words
          meaning: 자기 말로
          explanation: 들은 문장을 그대로 옮기지 말고 바꿔 표현하라는 지시예요.
    - id: s-6511-01
      speaker: Professor
      english: People routinely underestimate how long a task will take, which we call the planning fallacy.
      korean: 사람들은 일에 걸릴 시간을 으레 과소평가하는데, 이를 계획 오류라고 합니다.
    - id: s-6511-02
      speaker: Professor
      english: I once promised my wife I'd paint the kitchen in a weekend, and it took five.
      korean: 저도 아내에게 주말 한 번이면 부엌을 칠하겠다고 약속했다가 다섯 번이 걸렸습니다.
    - id: s-6511-03
      speaker: Professor
      english: Curiously, my neighbor predicted the delay almost exactly, because he remembered my last project.
      korean: 묘하게도 이웃은 제 지난번 작업을 기억하고 있어서 그 지연을 거의 정확히 맞혔습니다.
    - id: s-6511-04
      speaker: Examiner
      english: Now explain the concept, using the example that the professor gave.
      korean: 이제 교수가 든 예를 이용해 그 개념을 설명하세요.
    - id: s-6511-05
      speaker: Nayoung
      english: The lecture deals with our tendency to be overly optimistic about our own schedules.
      korean: 이 강의는 자기 일정을 지나치게 낙관하는 경향을 다룹니다.
      notes:
        - phrase: deals with
          meaning: ~을 다루다
          explanation: 글이나 강의의 주제를 밝히며 요약을 시작할 때 써요.
    - id: s-6511-06
      speaker: Nayoung
      english: The professor illustrates this with a painting job that dragged on for weeks.
      korean: 교수는 몇 주씩 늘어진 페인트 작업을 예로 들어 이를 설명합니다.
      notes:
        - phrase: illustrates this with
          meaning: ~을 예로 들어 설명하다
          explanation: 개념에서 사례로 넘어갈 때 써요. 여기서는 삽화를 그린다는 뜻이 아니에요.
    - id: s-6511-07
      speaker: Nayoung
      english: He was presumably imagining a weekend in which nothing went wrong.
      korean: 교수는 아마 아무 문제도 생기지 않는 주말을 상상했을 것입니다.
    - id: s-6511-08
      speaker: Nayoung
      english: His neighbor, on the other hand, went by his track record and got it right.
      korean: 반면 이웃은 교수의 과거 전력을 기준으로 삼아 맞혔습니다.
      notes:
        - phrase: track record
          meaning: 지금까지의 실적
          explanation: 앞일을 가늠하는 근거가 되는 과거의 성과나 행적이에요.
    - id: s-6511-09
      speaker: Nayoung
      english: The implication is that past experience is a better guide than good intentions.
      korean: 여기서 알 수 있는 것은 좋은 의도보다 과거 경험이 더 나은 길잡이라는 점입니다.
    - id: s-6511-10
      speaker: Examiner
      english: Thank you. The next question will begin in a moment.
      korean: 고맙습니다, 잠시 후 다음 문제가 시작됩니다.

- id: d-6512
  level: B2
  topic: Speaking Exams
  title: Taking back a sweeping statement
  voices: { Taewoo: male, Examiner: female }
  sentences:
    - id: s-6512-00
      speaker: Taewoo
      english: Young people these days have no interest whatsoever in reading.
      korean: 요즘 젊은 사람들은 독서에 전혀 관심이 없습니다.
    - id: s-6512-01
      speaker: Examiner
      english: That's a pretty strong claim. Would you say it applies to all of them?
      korean: 꽤 강한 주장인데, 모두에게 해당한다고 보나요?
    - id: s-6512-02
      speaker: Taewoo
      english: On second thought, that was a sweeping generalization, so let me qualify it.
      korean: 다시 생각하니 지나친 일반화였네요. 단서를 좀 달겠습니다.
      notes:
        - phrase: a sweeping generalization
          meaning: 지나친 일반화
          explanation: 빗자루로 쓸듯 예외 없이 한데 묶어 버리는 주장을 말해요.
    - id: s-6512-03
      speaker: Taewoo
      english: They probably read as much as ever, just in much shorter pieces.
      spoken: They probably reed as much as ever, just in much shorter pieces.
      korean: 아마 예전만큼 많이 읽겠지만 훨씬 짧은 글로 읽을 뿐입니다.

- id: d-6513
  level: B2
  topic: Speaking Exams
  title: Should old buildings be saved?
  voices: { Examiner: female, Sungjae: male }
  sentences:
    - id: s-6513-00
      speaker: Examiner
      english: Should cities preserve old buildings even when the land is badly needed?
      korean: 땅이 절실히 필요할 때도 도시는 오래된 건물을 보존해야 할까요?
    - id: s-6513-01
      speaker: Sungjae
      english: I have mixed feelings about this, having grown up in one myself.
      korean: 저 자신이 그런 건물에서 자라서 이 문제에는 마음이 복잡합니다.
      notes:
        - phrase: mixed feelings
          meaning: 엇갈리는 감정
          explanation: 찬반 양쪽에 다 마음이 간다고 밝히고 두 면을 차례로 말할 수 있어요.
    - id: s-6513-02
      speaker: Sungjae
      english: Visitors found our street charming, but they didn't have to live with the plumbing.
      korean: 방문객들은 저희 골목이 운치 있다고 했지만 그 배관을 견디며 살 필요는 없었습니다.
    - id: s-6513-03
      speaker: Sungjae
      english: That said, once a neighborhood is torn down, it's gone for good.
      korean: 그렇기는 해도 동네는 한번 헐리면 영영 사라집니다.
      notes:
        - phrase: That said
          meaning: 그렇기는 해도
          explanation: 방금 한 자기 말을 인정한 채 반대쪽 면으로 넘어가요.
    - id: s-6513-04
      speaker: Examiner
      english: Who should decide which ones are worth keeping, then?
      korean: 그럼 어느 것이 보존할 가치가 있는지는 누가 정해야 할까요?
    - id: s-6513-05
      speaker: Sungjae
      english: Experts should have a say, but the residents deserve the final word.
      korean: 전문가도 발언권이 있어야 하지만 최종 결정권은 주민에게 있어야 마땅합니다.
      notes:
        - phrase: have a say
          meaning: 발언권이 있다
          explanation: say를 명사로 써서 결정에 의견을 낼 권리를 뜻해요.
    - id: s-6513-06
      speaker: Sungjae
      english: And if the public wants the view, the public should help pay for the repairs.
      korean: 그리고 대중이 그 풍경을 원한다면 수리비도 대중이 함께 내야 합니다.

- id: d-6514
  level: B2
  topic: Speaking Exams
  title: My partner wouldn't stop talking
  voices: { Dahye: female, Teacher: male }
  sentences:
    - id: s-6514-00
      speaker: Dahye
      english: My partner in the mock exam talked so much that I couldn't get a word in.
      korean: 모의시험에서 짝이 말을 너무 많이 해서 한마디도 끼어들 수가 없었어요.
      notes:
        - phrase: get a word in
          meaning: 한마디 끼어들다
          explanation: 상대가 쉬지 않고 말할 때 couldn't와 함께 써요.
    - id: s-6514-01
      speaker: Teacher
      english: I noticed, and you spent three minutes nodding politely and waiting for your turn.
      korean: 봤어요, 3분 동안 예의 바르게 끄덕이면서 차례를 기다리시더군요.
    - id: s-6514-02
      speaker: Dahye
      english: I was brought up to believe that interrupting is rude, especially with someone older.
      korean: 말을 끊는 건, 특히 윗사람한테는 무례하다고 배우며 자랐거든요.
    - id: s-6514-03
      speaker: Teacher
      english: I understand, but the examiner can't assess English that she never hears.
      korean: 이해하지만 시험관은 듣지 못한 영어를 평가할 수가 없어요.
    - id: s-6514-04
      speaker: Dahye
      english: Wouldn't he be penalized for dominating the conversation like that?
      korean: 그렇게 대화를 독차지하면 그분이 감점되지 않나요?
    - id: s-6514-05
      speaker: Teacher
      english: He might well be, but that won't do your own score any good.
      korean: 그럴 가능성이 크지만 그렇다고 본인 점수에 도움이 되지는 않죠.
    - id: s-6514-06
      speaker: Teacher
      english: The trick is to agree with him the moment he takes a breath.
      korean: 요령은 그분이 숨을 쉬는 순간에 맞장구를 치는 거예요.
      notes:
        - phrase: The trick is
          meaning: 요령은 ~이다
          explanation: 여기서 trick은 속임수가 아니라 일이 되게 하는 비결이에요.
    - id: s-6514-07
      speaker: Teacher
      english: Try it now, while I go on and on about the benefits of public transportation.
      korean: 제가 대중교통의 장점을 끝없이 늘어놓을 테니 지금 해 보세요.
    - id: s-6514-08
      speaker: Dahye
      english: Absolutely, and if I could just jump in there, it's also much cheaper.
      korean: 맞아요, 그리고 거기서 잠깐 끼어들자면 훨씬 저렴하기도 하죠.
      notes:
        - phrase: jump in
          meaning: 대화에 끼어들다
          explanation: if I could just를 앞에 붙이면 무례하지 않게 발언권을 가져와요.
    - id: s-6514-09
      speaker: Teacher
      english: Perfect, that felt like you were building on my idea rather than cutting me off.
      korean: 완벽해요, 말을 끊는 게 아니라 제 생각을 발전시키는 것처럼 느껴졌어요.
      notes:
        - phrase: building on
          meaning: ~을 바탕으로 발전시키는
          explanation: 남의 의견에 내 생각을 보태는 것으로, 회의에서도 자주 써요.
    - id: s-6514-10
      speaker: Dahye
      english: Pair me with him again next week, and I'll see if I can pull it off.
      korean: 다음 주에도 그분과 짝을 지어 주시면 해낼 수 있는지 볼게요.

- id: d-6515
  level: B2
  topic: Speaking Exams
  title: It's on the tip of my tongue
  voices: { Eunchae: female, Examiner: male }
  sentences:
    - id: s-6515-00
      speaker: Eunchae
      english: My grandmother was very, oh, the word is on the tip of my tongue.
      korean: 저희 할머니는 아주, 아, 그 단어가 입안에서만 맴도네요.
      notes:
        - phrase: the tip of my tongue
          meaning: 생각날 듯 말 듯한
          explanation: 아는 단어가 바로 안 떠오를 때 앞에 on을 붙여 말해요.
    - id: s-6515-01
      speaker: Eunchae
      english: She wasn't stingy exactly, but she couldn't bear to see anything go to waste.
      korean: 딱히 인색하신 건 아니었지만 뭐든 낭비되는 걸 못 보셨습니다.
    - id: s-6515-02
      speaker: Examiner
      english: I think I know what you mean, so please keep going.
      korean: 무슨 뜻인지 알 것 같으니 계속하세요.
    - id: s-6515-03
      speaker: Eunchae
      english: Thrifty, that's it, and some of that has rubbed off on me.
      korean: 맞아요, '알뜰하다'입니다. 저도 그런 면을 좀 닮게 됐습니다.
      notes:
        - phrase: rubbed off on me
          meaning: 나도 닮게 됐다
          explanation: 가까이 지내다 보니 습관이나 성격을 닮게 됐다는 뜻이에요.

- id: d-6516
  level: B2
  topic: Speaking Exams
  title: A decision I regret
  voices: { Examiner: female, Kyungho: male }
  sentences:
    - id: s-6516-00
      speaker: Examiner
      english: Describe a decision that you would make differently if you had the chance.
      korean: 기회가 있다면 다르게 내리고 싶은 결정을 하나 설명해 주세요.
    - id: s-6516-01
      speaker: Kyungho
      english: In my second year of college, I passed up a semester in Spain.
      korean: 대학 2학년 때 스페인에서 한 학기를 보낼 기회를 흘려보냈습니다.
      notes:
        - phrase: passed up
          meaning: 기회를 마다했다
          explanation: 어쩌다 놓친 miss와 달리 스스로 잡지 않았다는 뜻이에요.
    - id: s-6516-02
      speaker: Kyungho
      english: I told everyone it was about money, but deep down I was simply afraid.
      korean: 모두에게 돈 때문이라고 했지만 속으로는 그저 두려웠습니다.
      notes:
        - phrase: deep down
          meaning: 마음 깊은 곳에서는
          explanation: 겉으로 내세운 것과 다른 진심을 털어놓을 때 써요.
    - id: s-6516-03
      speaker: Examiner
      english: How do you think your life would be different if you'd gone?
      korean: 갔더라면 지금 삶이 어떻게 다를 거라고 생각하나요?
    - id: s-6516-04
      speaker: Kyungho
      english: I'd probably have the same job, but I would have grown up a lot sooner.
      korean: 직업은 아마 같겠지만 훨씬 일찍 철이 들었을 것입니다.
    - id: s-6516-05
      speaker: Examiner
      english: Is there any value in having regrets, in your opinion?
      korean: 후회하는 것에도 가치가 있다고 보나요?
    - id: s-6516-06
      speaker: Kyungho
      english: There is, as long as you learn from them rather than dwell on them.
      korean: 곱씹기만 하지 않고 거기서 배운다면 있습니다.
      notes:
        - phrase: dwell on
          meaning: 곱씹다
          explanation: 안 좋은 일을 오래 생각하며 벗어나지 못할 때 써요.
    - id: s-6516-07
      speaker: Kyungho
      english: These days, when fear is my only objection, I make myself say yes.
      korean: 요즘은 걸리는 것이 두려움뿐이라면 억지로라도 하겠다고 말합니다.

- id: d-6517
  level: B2
  topic: Speaking Exams
  title: Argue the other side
  voices: { Coach: male, Seulgi: female }
  sentences:
    - id: s-6517-00
      speaker: Coach
      english: Give me your honest position on whether homework should be abolished.
      korean: 숙제를 없애야 하는지에 대해 솔직한 입장을 말해 보세요.
    - id: s-6517-01
      speaker: Seulgi
      english: I'm all for abolishing it, since children are exhausted enough as it is.
      korean: 아이들은 지금도 충분히 지쳐 있으니 없애는 데 전적으로 찬성해요.
      notes:
        - phrase: I'm all for
          meaning: 전적으로 찬성한다
          explanation: 뒤에는 명사나 -ing가 와요. 적극적인 지지를 나타내는 구어예요.
    - id: s-6517-02
      speaker: Coach
      english: Good, now you have fifteen seconds to prepare the exact opposite argument.
      korean: 좋아요, 이제 정반대 주장을 준비할 시간을 15초 드릴게요.
    - id: s-6517-03
      speaker: Seulgi
      english: How am I supposed to defend something I don't believe in?
      korean: 믿지도 않는 걸 어떻게 옹호하라는 거예요?
    - id: s-6517-04
      speaker: Coach
      english: Nobody's grading your sincerity, and sometimes the other side is easier to support.
      korean: 진심을 채점하는 사람은 없고, 반대쪽이 근거 대기가 더 쉬울 때도 있어요.
    - id: s-6517-05
      speaker: Seulgi
      english: All right, one could argue that skills fade unless they're practiced regularly.
      korean: 알겠어요, 기술은 꾸준히 연습하지 않으면 녹슨다고 주장할 수 있겠죠.
      notes:
        - phrase: one could argue
          meaning: ~라고 주장할 수도 있다
          explanation: 내 의견이라고 못 박지 않고 논점을 소개하는 표현이에요.
    - id: s-6517-06
      speaker: Coach
      english: That's a claim, so now back it up with something concrete.
      korean: 그건 주장이니까 이제 구체적인 걸로 뒷받침하세요.
    - id: s-6517-07
      speaker: Seulgi
      english: No one would expect to learn the piano by playing only during lessons.
      korean: 레슨 시간에만 쳐서 피아노를 배울 수 있다고 기대하는 사람은 없을 거예요.
    - id: s-6517-08
      speaker: Coach
      english: Let me play devil's advocate and say that it favors children with educated parents.
      korean: 일부러 반대편에 서서, 숙제는 고학력 부모를 둔 아이에게 유리하다고 해 볼게요.
      notes:
        - phrase: play devil's advocate
          meaning: 일부러 반대 입장을 취하다
          explanation: 논리를 시험하려고 본심과 상관없이 반론을 낼 때 써요.
    - id: s-6517-09
      speaker: Seulgi
      english: That was going to be my best point before you made me switch.
      korean: 입장을 바꾸라고 하시기 전엔 그게 제 제일 좋은 논거였는데요.
    - id: s-6517-10
      speaker: Coach
      english: Which is why you're the ideal person to find the hole in it.
      korean: 그러니까 그 허점을 찾기에 딱 맞는 분이죠.
    - id: s-6517-11
      speaker: Seulgi
      english: Well, if schools assigned nothing, wealthy families would just hire more tutors.
      korean: 음, 학교가 숙제를 안 내면 부유한 집은 과외를 더 시킬 뿐일 거예요.
    - id: s-6517-12
      speaker: Seulgi
      english: Far from closing the gap, a ban might actually widen it.
      korean: 금지는 격차를 줄이기는커녕 오히려 벌릴 수도 있어요.
      notes:
        - phrase: Far from closing
          meaning: 줄이기는커녕
          explanation: far from 뒤에 -ing를 쓰고 정반대의 결과를 이어 말해요.
    - id: s-6517-13
      speaker: Coach
      english: That's the strongest thing you've said all month, on either side.
      korean: 어느 쪽이든 이번 달에 하신 말 중 가장 설득력 있어요.
    - id: s-6517-14
      speaker: Seulgi
      english: The annoying part is that I'm no longer sure what I think.
      korean: 짜증 나는 건 이제 제 생각이 뭔지 모르겠다는 거예요.
    - id: s-6517-15
      speaker: Coach
      english: On test day, don't sit on the fence, just take whichever side has an example.
      korean: 시험 날에는 어중간하게 있지 말고 예시가 있는 쪽을 택하세요.
      notes:
        - phrase: sit on the fence
          meaning: 어느 편도 들지 않다
          explanation: 울타리에 걸터앉아 어느 쪽으로도 내려오지 않는 모습이에요.
    - id: s-6517-16
      speaker: Seulgi
      english: Then I'll go through tonight's questions twice, once from each side.
      korean: 그럼 오늘 밤 문제는 양쪽 입장에서 한 번씩, 두 번 풀어 볼게요.

- id: d-6518
  level: B2
  topic: Speaking Exams
  title: The examiner never smiled
  voices: { Jinwoo: male, Carol: female }
  sentences:
    - id: s-6518-00
      speaker: Jinwoo
      english: I must have bombed, because the examiner didn't crack a smile the entire time.
      korean: 시험관이 내내 한 번도 안 웃은 걸 보면 망친 게 틀림없어.
      notes:
        - phrase: bombed
          meaning: 완전히 망쳤다
          explanation: 미국 구어로 시험이나 공연을 크게 망쳤다는 뜻이에요.
    - id: s-6518-01
      speaker: Carol
      english: They're trained to stay neutral, so I wouldn't read too much into it.
      spoken: They're trained to stay neutral, so I wouldn't reed too much into it.
      korean: 중립을 지키도록 훈련받으니까 너무 의미를 두지는 마.
      notes:
        - phrase: read too much into
          meaning: 지나치게 의미를 부여하다
          explanation: 표정이나 말에서 있지도 않은 뜻을 읽어 낼 때 써요.
    - id: s-6518-02
      speaker: Jinwoo
      english: I keep thinking of brilliant things I could have said instead.
      korean: 대신 할 수 있었을 멋진 말이 자꾸 떠올라.
    - id: s-6518-03
      speaker: Carol
      english: It's out of your hands now, so come and get some lunch.
      korean: 이제 네 손을 떠난 일이니까 와서 점심이나 먹어.

- id: d-6519
  level: B2
  topic: Speaking Exams
  title: Are leaders born or made?
  voices: { Examiner: male, Hyerim: female }
  sentences:
    - id: s-6519-00
      speaker: Examiner
      english: Do you think good leaders are born, or can anyone learn to lead?
      korean: 좋은 리더는 타고난다고 생각하나요, 아니면 누구나 배울 수 있나요?
    - id: s-6519-01
      speaker: Hyerim
      english: I lean toward the second view, though personality undoubtedly plays a part.
      korean: 성격도 분명히 한몫하지만 저는 후자 쪽으로 기웁니다.
      notes:
        - phrase: lean toward
          meaning: ~ 쪽으로 기울다
          explanation: 단정하지 않으면서도 어느 편인지는 분명히 밝혀 줘요.
    - id: s-6519-02
      speaker: Hyerim
      english: The trouble is that we often mistake confidence for competence.
      korean: 문제는 우리가 자신감을 능력으로 착각할 때가 많다는 것입니다.
      notes:
        - phrase: mistake confidence for competence
          meaning: 자신감을 능력으로 착각하다
          explanation: mistake A for B에서 A가 실제이고 B가 잘못 본 것이에요.
    - id: s-6519-03
      speaker: Examiner
      english: Surely a leader needs a certain amount of charisma, though.
      korean: 그래도 리더에게 어느 정도 카리스마는 분명 필요하지 않나요.
    - id: s-6519-04
      speaker: Hyerim
      english: It helps you get the job, but I'm not convinced it helps you do it.
      korean: 그 자리를 얻는 데는 도움이 되지만 일을 해내는 데도 그런지는 확신이 없습니다.
      notes:
        - phrase: I'm not convinced
          meaning: 납득이 되지 않는다
          explanation: 틀렸다고 하지 않고 근거가 부족하다고 말하는 정중한 반대예요.
    - id: s-6519-05
      speaker: Hyerim
      english: The head nurse on my ward is a case in point.
      korean: 제가 일하는 병동의 수간호사님이 딱 맞는 사례입니다.
      notes:
        - phrase: a case in point
          meaning: 딱 들어맞는 사례
          explanation: for example 대신 쓸 수 있고, 사례를 주어로 세워요.
    - id: s-6519-06
      speaker: Hyerim
      english: She's so soft-spoken that you have to lean in, yet nobody ever panics around her.
      korean: 몸을 기울여야 들릴 만큼 말소리가 조용한데도 그분 곁에서는 아무도 허둥대지 않습니다.
    - id: s-6519-07
      speaker: Examiner
      english: And do you believe that was something she had to learn?
      korean: 그분도 그걸 배워서 익혀야 했다고 생각하나요?
    - id: s-6519-08
      speaker: Hyerim
      english: By her own account, she was hopeless at it for the first five years.
      korean: 본인 말씀으로는 처음 5년 동안은 형편없었다고 합니다.
    - id: s-6519-09
      speaker: Examiner
      english: What does that suggest about how organizations should choose their managers?
      korean: 그렇다면 조직은 관리자를 어떻게 뽑아야 한다는 뜻일까요?
    - id: s-6519-10
      speaker: Hyerim
      english: They should rely less on interviews and ask the people who've worked under each candidate.
      korean: 면접에 덜 의존하고 각 후보 밑에서 일해 본 사람들에게 물어야 합니다.

- id: d-6520
  level: B2
  topic: Speaking Exams
  title: Is it worth asking for a rescore?
  voices: { Wooseok: male, Adviser: female }
  sentences:
    - id: s-6520-00
      speaker: Wooseok
      english: I fell half a point short in speaking, so I'm thinking of requesting a rescore.
      korean: 말하기에서 0.5점이 모자라서 재채점을 신청할까 해요.
      notes:
        - phrase: fell half a point short
          meaning: 0.5점이 모자랐다
          explanation: fall short는 기준에 못 미친다는 뜻이고, 모자란 양을 가운데 넣어요.
    - id: s-6520-01
      speaker: Adviser
      english: How does that result compare with your other sections and your practice tests?
      korean: 그 결과가 다른 영역이나 모의시험과 비교하면 어떤가요?
    - id: s-6520-02
      speaker: Wooseok
      english: It's a full point lower than anything I've gotten before, which seems odd.
      korean: 지금까지 받은 어떤 점수보다 1점이나 낮아서 이상해요.
    - id: s-6520-03
      speaker: Adviser
      english: Then you may have a case, but bear in mind that most scores don't change.
      korean: 그럼 해 볼 근거는 있지만 대부분은 점수가 안 바뀐다는 걸 염두에 두세요.
      notes:
        - phrase: have a case
          meaning: 주장할 근거가 있다
          explanation: 법정 용어에서 온 말로, 이의를 제기할 만하다는 뜻이에요.
    - id: s-6520-04
      speaker: Adviser
      english: It can also take several weeks, and your application is due in five.
      korean: 게다가 몇 주가 걸릴 수 있는데 지원 마감은 5주 뒤고요.
    - id: s-6520-05
      speaker: Wooseok
      english: So if I wait for the outcome and lose, I'll have run out of time.
      korean: 그러니까 결과를 기다렸다가 안 되면 시간이 없어지는 거군요.
    - id: s-6520-06
      speaker: Adviser
      english: If you can afford it, hedge your bets and book another test as well.
      korean: 여유가 되면 만일에 대비해 시험도 하나 더 접수해 두세요.
      notes:
        - phrase: hedge your bets
          meaning: 양쪽에 대비하다
          explanation: 한쪽이 실패해도 되도록 여러 곳에 나눠 건다는 뜻이에요.
    - id: s-6520-07
      speaker: Wooseok
      english: It's painful, but it's cheaper than putting off graduate school for a year.
      korean: 속은 쓰리지만 대학원을 1년 미루는 것보다는 싸네요.

- id: d-6521
  level: B2
  topic: Speaking Exams
  title: How would you define success?
  voices: { Examiner: female, Jungmin: male }
  sentences:
    - id: s-6521-00
      speaker: Examiner
      english: How would you define success, in just a sentence or two?
      korean: 성공을 한두 문장으로 어떻게 정의하시겠어요?
    - id: s-6521-01
      speaker: Jungmin
      english: For me, it boils down to having control over how I spend my days.
      korean: 저에게 성공은 결국 하루하루를 어떻게 보낼지 스스로 정할 수 있는 것입니다.
      notes:
        - phrase: boils down to
          meaning: 결국 ~으로 요약되다
          explanation: 졸이고 나면 핵심만 남는다는 비유예요. 뒤에 명사나 -ing가 와요.
    - id: s-6521-02
      speaker: Examiner
      english: Would you have given the same answer ten years ago?
      korean: 10년 전에도 같은 답을 했을까요?
    - id: s-6521-03
      speaker: Jungmin
      english: Not a chance, because back then I'd have just named a car.
      korean: 어림없습니다, 그때라면 그냥 자동차 이름을 댔을 겁니다.

- id: d-6522
  level: B2
  topic: Speaking Exams
  title: A campus notice and an objection
  voices: { Examiner: female, Student: male, Jaewon: male-2 }
  sentences:
    - id: s-6522-00
      speaker: Examiner
      english: The university plans to close its library at ten, citing low use and high costs.
      spoken: The university plans to close its library at ten, citing low yooss and high costs.
      korean: 대학이 낮은 이용률과 높은 비용을 이유로 도서관을 10시에 닫으려고 해요.
      notes:
        - phrase: citing
          meaning: ~을 이유로 들며
          explanation: 기관이 내세운 공식적인 근거를 전할 때 자주 써요.
    - id: s-6522-01
      speaker: Examiner
      english: Listen to a student's reaction, and then report his opinion and his reasons.
      korean: 한 학생의 반응을 듣고 그 학생의 의견과 이유를 전달하세요.
    - id: s-6522-02
      speaker: Student
      english: They counted visitors during the first week of classes, when nobody has anything due.
      korean: 아무도 낼 과제가 없는 학기 첫 주에 이용자를 셌더라고요.
    - id: s-6522-03
      speaker: Student
      english: And if money's so tight, they could just keep the ground floor open.
      korean: 그리고 돈이 그렇게 빠듯하면 1층만 열어 두면 되잖아요.
    - id: s-6522-04
      speaker: Jaewon
      english: The student takes issue with both of the reasons given in the announcement.
      korean: 학생은 공지에 제시된 두 가지 이유 모두에 이의를 제기합니다.
      notes:
        - phrase: takes issue with
          meaning: ~에 이의를 제기하다
          explanation: disagree with보다 격식 있고, 특정한 대목을 문제 삼는 느낌이에요.
    - id: s-6522-05
      speaker: Jaewon
      english: He maintains that the figures are misleading, since they were collected unusually early.
      korean: 그는 수치가 유난히 이른 시기에 집계돼서 오해를 부른다고 주장합니다.
      notes:
        - phrase: maintains
          meaning: 주장하다
          explanation: 남의 의견을 전할 때 says만 되풀이하지 않게 해 주는 동사예요.
    - id: s-6522-06
      speaker: Jaewon
      english: As for the cost, he points out that opening a single floor would be enough.
      korean: 비용에 관해서는 한 층만 열어도 충분하다고 지적합니다.
    - id: s-6522-07
      speaker: Jaewon
      english: In short, he feels the university has overlooked an obvious compromise.
      korean: 요컨대 그는 대학이 뻔한 절충안을 간과했다고 봅니다.

- id: d-6523
  level: B2
  topic: Speaking Exams
  title: Does travel broaden the mind?
  voices: { Examiner: male, Soyul: female }
  sentences:
    - id: s-6523-00
      speaker: Examiner
      english: It's often said that travel broadens the mind, but is that really true?
      korean: 여행이 시야를 넓힌다고들 하는데 정말 그럴까요?
    - id: s-6523-01
      speaker: Soyul
      english: It can, but I don't think it follows automatically from getting on a plane.
      korean: 그럴 수 있지만 비행기를 탄다고 저절로 그렇게 된다고는 생각하지 않습니다.
    - id: s-6523-02
      speaker: Soyul
      english: Plenty of people come home with their prejudices confirmed and a nicer tan.
      korean: 편견은 더 굳어지고 피부만 보기 좋게 태워서 돌아오는 사람도 많습니다.
    - id: s-6523-03
      speaker: Examiner
      english: What distinguishes the kind of travel that does change people?
      korean: 사람을 정말로 바꾸는 여행은 무엇이 다른가요?
    - id: s-6523-04
      speaker: Soyul
      english: I'd say it's being out of your comfort zone and depending on strangers.
      korean: 익숙한 환경을 벗어나 낯선 사람에게 의지하는 것이라고 봅니다.
      notes:
        - phrase: out of your comfort zone
          meaning: 익숙한 영역을 벗어난
          explanation: 불편하지만 성장하게 되는 상황을 말할 때 써요.
    - id: s-6523-05
      speaker: Examiner
      english: Does that put those who can't afford to travel at a disadvantage?
      korean: 그러면 여행할 형편이 안 되는 사람은 불리해지나요?
      notes:
        - phrase: at a disadvantage
          meaning: 불리한 처지에
          explanation: put과 함께 쓰면 누군가를 불리하게 만든다는 뜻이에요.
    - id: s-6523-06
      speaker: Soyul
      english: Less than you'd think, because it's not so much about distance as about attention.
      korean: 거리보다는 관심의 문제라서 생각만큼 불리하지는 않습니다.
      notes:
        - phrase: not so much about distance
          meaning: 거리의 문제라기보다
          explanation: not so much A as B는 A보다는 B라고 초점을 옮기는 구문이에요.
    - id: s-6523-07
      speaker: Soyul
      english: I learned more from volunteering across town than from two weeks in Europe.
      korean: 저는 유럽에서 보낸 2주보다 시내 반대편에서 한 봉사 활동에서 더 많이 배웠습니다.

- id: d-6524
  level: B2
  topic: Speaking Exams
  title: Fluent doesn't mean fast
  voices: { Tutor: male, Minseo: female }
  sentences:
    - id: s-6524-00
      speaker: Tutor
      english: You rattled off that answer as if the building were on fire.
      korean: 건물에 불이라도 난 것처럼 답을 줄줄 쏟아 내시네요.
      notes:
        - phrase: rattled off
          meaning: 빠르게 줄줄 말했다
          explanation: 생각 없이 외운 것을 읊듯 쏟아 낸다는 느낌이에요.
    - id: s-6524-01
      speaker: Minseo
      english: I figured that the faster I spoke, the more fluent I'd seem.
      korean: 빨리 말할수록 더 유창해 보일 거라고 생각했어요.
    - id: s-6524-02
      speaker: Tutor
      english: Fluency has more to do with pausing in the right places than with speed.
      korean: 유창함은 속도보다 알맞은 곳에서 쉬는 것과 더 관련이 있어요.
    - id: s-6524-03
      speaker: Minseo
      english: In that case, I'll cut one example and give the others room to breathe.
      korean: 그렇다면 예시를 하나 빼고 나머지를 여유 있게 말할게요.

- id: d-6525
  level: B2
  topic: Speaking Exams
  title: An issue in my industry
  voices: { Examiner: female, Donghyun: male }
  sentences:
    - id: s-6525-00
      speaker: Examiner
      english: Tell me about a challenge facing your industry and how it came about.
      korean: 종사하는 업계가 직면한 과제와 그것이 생긴 배경을 말해 주세요.
    - id: s-6525-01
      speaker: Donghyun
      english: I work in shipbuilding, where the most pressing issue is a shortage of skilled welders.
      korean: 저는 조선업에서 일하는데 가장 시급한 문제는 숙련된 용접공 부족입니다.
      notes:
        - phrase: the most pressing issue
          meaning: 가장 시급한 문제
          explanation: pressing은 당장 해결하라고 압박해 온다는 뜻이에요.
    - id: s-6525-02
      speaker: Donghyun
      english: It stems from the last downturn, when thousands of them were let go.
      korean: 이는 수천 명이 해고됐던 지난 불황에서 비롯됐습니다.
      notes:
        - phrase: stems from
          meaning: ~에서 비롯되다
          explanation: 줄기가 뻗어 나오듯 문제의 근원을 밝힐 때 써요.
    - id: s-6525-03
      speaker: Examiner
      english: Why didn't they return once business picked up again?
      korean: 경기가 다시 살아난 뒤에 왜 돌아오지 않았나요?
    - id: s-6525-04
      speaker: Donghyun
      english: They'd found safer jobs by then, and frankly, they no longer trusted us.
      korean: 그때는 이미 더 안전한 일자리를 찾았고, 솔직히 더는 저희를 믿지 않았습니다.
    - id: s-6525-05
      speaker: Examiner
      english: What measures have companies taken to address the problem?
      spoken: What measures have companies taken to uh-dress the problem?
      korean: 기업들은 그 문제를 해결하려고 어떤 조치를 취했나요?
      notes:
        - phrase: address the problem
          meaning: 문제를 다루다
          explanation: 동사 address는 해결하려고 본격적으로 나선다는 뜻이에요.
    - id: s-6525-06
      speaker: Donghyun
      english: We've invested in robots, but they struggle in the cramped spaces inside a ship.
      korean: 로봇에 투자했지만 배 안의 비좁은 공간에서는 로봇이 제대로 일하지 못합니다.
    - id: s-6525-07
      speaker: Donghyun
      english: We've also hired on short contracts, which is a stopgap at best.
      korean: 단기 계약으로도 채용했지만 그건 기껏해야 임시방편입니다.
      notes:
        - phrase: a stopgap
          meaning: 임시방편
          explanation: 제대로 된 해법이 나올 때까지 틈을 막아 두는 조치예요.
    - id: s-6525-08
      speaker: Examiner
      english: If you were in charge, what would you do differently?
      korean: 본인이 책임자라면 무엇을 다르게 하시겠어요?
    - id: s-6525-09
      speaker: Donghyun
      english: I'd set money aside in good years to keep people on through the bad ones.
      korean: 호황기에 돈을 떼어 두었다가 불황기에도 사람들을 계속 고용하겠습니다.
    - id: s-6525-10
      speaker: Donghyun
      english: It takes ten years to train an expert and one afternoon to lose one.
      korean: 전문가를 키우는 데는 10년이 걸리지만 잃는 데는 반나절이면 됩니다.

- id: d-6526
  level: B2
  topic: Speaking Exams
  title: Is it ever right to lie?
  voices: { Examiner: male, Ahyoung: female }
  sentences:
    - id: s-6526-00
      speaker: Examiner
      english: Are there any circumstances in which it's acceptable to tell a lie?
      korean: 거짓말을 해도 괜찮은 상황이 있을까요?
    - id: s-6526-01
      speaker: Ahyoung
      english: I'd draw a distinction between lies that protect others and lies that protect yourself.
      korean: 저는 남을 보호하는 거짓말과 자신을 보호하는 거짓말을 구분하겠습니다.
      notes:
        - phrase: draw a distinction
          meaning: 구분을 짓다
          explanation: 막연한 질문을 둘로 나눠 답하면 논리가 또렷해져요.
    - id: s-6526-02
      speaker: Ahyoung
      english: Telling a white lie about a friend's haircut hardly makes you dishonest.
      korean: 친구의 머리 모양을 두고 선의의 거짓말을 한다고 부정직한 사람이 되지는 않습니다.
      notes:
        - phrase: a white lie
          meaning: 선의의 거짓말
          explanation: 상대의 기분을 위해 하는 사소하고 해 없는 거짓말이에요.
    - id: s-6526-03
      speaker: Examiner
      english: Couldn't almost any liar claim to be protecting someone else?
      korean: 거짓말하는 사람은 거의 누구나 남을 보호한다고 주장할 수 있지 않나요?
    - id: s-6526-04
      speaker: Ahyoung
      english: Admittedly, yes, and we're remarkably good at fooling ourselves about our motives.
      korean: 솔직히 그건 맞습니다. 사람은 자기 동기를 두고도 놀랄 만큼 스스로를 잘 속입니다.
      notes:
        - phrase: Admittedly
          meaning: 인정하건대
          explanation: 내 주장에 불리한 사실을 솔직히 받아들일 때 써요.
    - id: s-6526-05
      speaker: Ahyoung
      english: A useful test is whether the person would thank you if they found out.
      korean: 쓸 만한 기준은 상대가 알게 됐을 때 고마워할 것이냐입니다.
    - id: s-6526-06
      speaker: Ahyoung
      english: If you dread that moment, the lie was probably for your own benefit.
      korean: 그 순간이 두렵다면 그 거짓말은 아마 자신을 위한 것이었을 겁니다.

- id: d-6527
  level: B2
  topic: Speaking Exams
  title: Sixty sample questions before dawn
  voices: { Yongho: male, Paige: female }
  sentences:
    - id: s-6527-00
      speaker: Yongho
      english: I'm planning to pull an all-nighter and get through sixty more sample questions.
      korean: 밤을 새워서 예상 문제 예순 개를 더 볼 생각이야.
      notes:
        - phrase: pull an all-nighter
          meaning: 밤을 새우다
          explanation: 공부나 일 때문에 밤새울 때 쓰고, 동사는 pull이에요.
    - id: s-6527-01
      speaker: Paige
      english: You can't cram for a speaking test, and you barely speak Korean when you're tired.
      korean: 말하기 시험은 벼락치기가 안 되고, 넌 피곤하면 한국말도 제대로 못하잖아.
    - id: s-6527-02
      speaker: Yongho
      english: I'd feel guilty going to bed when there's still so much I haven't covered.
      korean: 아직 못 본 게 이렇게 많은데 자러 가면 죄책감이 들 것 같아.
    - id: s-6527-03
      speaker: Paige
      english: Get some sleep, and I'll call at eight so you can warm up in English.
      korean: 좀 자, 영어로 입 풀 수 있게 내가 8시에 전화할게.

- id: d-6528
  level: B2
  topic: Speaking Exams
  title: A one-minute pitch to the board
  voices: { Examiner: female, Sihoon: male }
  sentences:
    - id: s-6528-00
      speaker: Examiner
      english: Your company can fund either language classes or a gym, so make your recommendation.
      korean: 회사가 어학 강좌와 체육관 중 하나만 지원할 수 있으니 추천안을 말해 보세요.
    - id: s-6528-01
      speaker: Sihoon
      english: Having weighed both options, I'd recommend that we go ahead with the classes.
      korean: 두 안을 따져 본 결과 강좌를 추진할 것을 권합니다.
      notes:
        - phrase: Having weighed both options
          meaning: 두 안을 따져 본 결과
          explanation: 검토를 마쳤음을 먼저 밝혀 결론에 무게를 실어요.
    - id: s-6528-02
      speaker: Sihoon
      english: Half our customers are now overseas, yet only three of us can take their calls.
      korean: 이제 고객의 절반이 해외에 있는데 그 전화를 받을 수 있는 직원은 셋뿐입니다.
    - id: s-6528-03
      speaker: Sihoon
      english: A gym would be popular, but mainly among people who already exercise.
      korean: 체육관은 인기가 있겠지만 주로 이미 운동하는 사람들만 반길 것입니다.
    - id: s-6528-04
      speaker: Examiner
      english: What if employees improve their skills and then leave for better jobs?
      korean: 직원들이 실력을 키운 뒤 더 좋은 직장으로 떠나면 어떡하죠?
    - id: s-6528-05
      speaker: Sihoon
      english: That's a legitimate concern, and I won't pretend that it never happens.
      korean: 타당한 우려이고, 그런 일이 절대 없다고는 하지 않겠습니다.
      notes:
        - phrase: a legitimate concern
          meaning: 타당한 우려
          explanation: 까다로운 질문을 방어적이지 않게 받아 주는 표현이에요.
    - id: s-6528-06
      speaker: Sihoon
      english: On balance, though, people are likelier to leave a company that doesn't invest in them.
      korean: 하지만 모든 걸 따져 보면 사람들은 자기에게 투자하지 않는 회사를 떠날 가능성이 더 큽니다.
      notes:
        - phrase: On balance
          meaning: 모든 것을 따져 보면
          explanation: 장단점을 다 인정한 뒤 최종 판단을 말할 때 써요.
    - id: s-6528-07
      speaker: Sihoon
      english: I'd suggest a six-month trial, after which we can review the results.
      korean: 6개월간 시범 운영한 뒤 결과를 검토할 것을 제안합니다.

- id: d-6529
  level: B2
  topic: Speaking Exams
  title: A top score and a real lunch
  voices: { Yujin: female, Graham: male }
  sentences:
    - id: s-6529-00
      speaker: Yujin
      english: I got the top speaking grade, yet I can't keep up with you all at lunch.
      korean: 말하기에서 최고 등급을 받았는데도 점심때 여러분 대화를 못 따라가겠어요.
      notes:
        - phrase: keep up with
          meaning: ~을 따라가다
          explanation: 속도에 뒤처지지 않는다는 뜻이에요. 뒤처진 뒤 따라잡는 것은 catch up이에요.
    - id: s-6529-01
      speaker: Graham
      english: To be fair, your examiner probably didn't mumble with a mouth full of sandwich.
      korean: 따지고 보면 시험관은 샌드위치를 입에 가득 물고 웅얼거리지는 않았겠죠.
    - id: s-6529-02
      speaker: Yujin
      english: She also asked one clear question and then waited two minutes for my answer.
      korean: 게다가 분명한 질문을 하나 하고 제 답을 2분 동안 기다려 줬어요.
    - id: s-6529-03
      speaker: Yujin
      english: Here, by the time I've put a sentence together, the topic has moved on.
      korean: 여기서는 제가 문장을 다 만들 때쯤이면 화제가 넘어가 있어요.
    - id: s-6529-04
      speaker: Graham
      english: None of us finish our sentences, so just throw in whatever you've got.
      korean: 우리 중에 문장을 끝까지 말하는 사람은 없으니까 그냥 나오는 대로 던지세요.
      notes:
        - phrase: throw in
          meaning: 한마디 툭 보태다
          explanation: 대화 중간에 가볍게 말을 얹는다는 뜻이에요.
    - id: s-6529-05
      speaker: Yujin
      english: You mean I don't need two supporting reasons for liking the soup?
      korean: 수프가 좋다는 데 뒷받침할 이유 두 가지가 필요 없다는 말이에요?
    - id: s-6529-06
      speaker: Graham
      english: Not even one, and if we lose you, just tell us to back up.
      korean: 하나도 필요 없고, 못 따라오겠으면 그냥 다시 말해 달라고 하세요.
      notes:
        - phrase: if we lose you
          meaning: 우리 말을 놓치면
          explanation: 설명하는 쪽이 듣는 사람을 '잃는다'고 표현해요. You lost me는 이해를 못 했다는 말이에요.

- id: d-6530
  level: B2
  topic: Speaking Exams
  title: Will we still learn languages?
  voices: { Examiner: male, Rahee: female }
  sentences:
    - id: s-6530-00
      speaker: Examiner
      english: Will people still bother to learn languages once machines can translate everything?
      korean: 기계가 모든 걸 번역할 수 있게 돼도 사람들이 굳이 언어를 배울까요?
      notes:
        - phrase: bother to learn
          meaning: 굳이 배우다
          explanation: bother to는 수고를 들여 한다는 뜻으로 의문문과 부정문에 주로 써요.
    - id: s-6530-01
      speaker: Rahee
      english: In all likelihood, fewer people will study them purely for practical reasons.
      korean: 십중팔구 순전히 실용적인 이유로 공부하는 사람은 줄어들 것입니다.
      notes:
        - phrase: In all likelihood
          meaning: 십중팔구
          explanation: probably보다 격식 있고 확신이 조금 더 강한 예측이에요.
    - id: s-6530-02
      speaker: Rahee
      english: Then again, we didn't stop cooking when restaurants were invented.
      korean: 그렇지만 식당이 생겼다고 우리가 요리를 그만두지는 않았습니다.
      notes:
        - phrase: Then again
          meaning: 그렇지만 또
          explanation: 방금 한 말의 다른 면이 떠올랐을 때 써요.
    - id: s-6530-03
      speaker: Examiner
      english: What would a learner gain that a perfect translation couldn't provide?
      korean: 직접 배우면 완벽한 번역으로도 얻을 수 없는 어떤 걸 얻게 될까요?
    - id: s-6530-04
      speaker: Rahee
      english: The effort itself tells the other person that they were worth the trouble.
      korean: 그 노력 자체가 상대에게 그만한 수고를 들일 만한 사람이라고 말해 줍니다.
    - id: s-6530-05
      speaker: Rahee
      english: My brother-in-law's Korean is dreadful, and my parents adore him for it.
      korean: 저희 형부는 한국어가 엉망인데 부모님은 바로 그 때문에 형부를 무척 아끼십니다.
    - id: s-6530-06
      speaker: Examiner
      english: That's a good note to end on, as our time is up.
      korean: 시간이 다 됐는데, 마무리하기에 좋은 이야기네요.

- id: d-6531
  level: B2
  topic: Speaking Exams
  title: Questioning the question
  voices: { Examiner: female, Namho: male }
  sentences:
    - id: s-6531-00
      speaker: Examiner
      english: Why do you think people in big cities are less friendly than those in villages?
      korean: 대도시 사람들이 시골 사람들보다 덜 친절한 이유가 뭐라고 생각하나요?
    - id: s-6531-01
      speaker: Namho
      english: I'm not sure I accept the premise, if you don't mind my saying so.
      korean: 이런 말씀 드려도 될지 모르겠지만, 저는 그 전제에 선뜻 동의하기 어렵습니다.
      notes:
        - phrase: accept the premise
          meaning: 전제를 받아들이다
          explanation: 질문에 깔린 가정부터 따질 때 써요. 이어서 자기 설명을 내놓아야 해요.
    - id: s-6531-02
      speaker: Namho
      english: When you share a train with a thousand strangers, leaving them alone is a courtesy.
      korean: 낯선 사람 천 명과 한 열차를 탈 때는 가만히 두는 것이 예의입니다.
    - id: s-6531-03
      speaker: Namho
      english: But watch what happens when someone faints, and you'll see a dozen people rush over.
      korean: 하지만 누가 쓰러졌을 때 어떻게 되는지 보십시오. 열 명 넘게 달려올 겁니다.
