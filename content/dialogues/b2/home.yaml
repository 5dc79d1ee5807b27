- id: d-4100
  level: B2
  topic: Home
  title: Normal wear and tear
  voices: { Naomi: female, Landlord: male }
  sentences:
    - id: s-4100-00
      speaker: Naomi
      english: I was surprised to see that you'd withheld most of my security deposit.
      korean: 보증금을 대부분 안 돌려주신 걸 보고 놀랐어요.
    - id: s-4100-01
      speaker: Landlord
      english: The carpet had to be replaced, and that doesn't come cheap.
      korean: 카펫을 교체해야 했는데 그게 한두 푼이 아니에요.
      notes:
        - phrase: doesn't come cheap
          meaning: 돈이 꽤 든다
          explanation: 비싸다는 말을 돌려서 하며 비용을 정당화할 때 자주 써요.
    - id: s-4100-02
      speaker: Naomi
      english: After six years, I'd argue that a faded carpet is normal wear and tear.
      korean: 6년이나 살았으면 카펫이 바랜 건 자연스러운 마모라고 봐야죠.
      notes:
        - phrase: wear and tear
          meaning: 일상적인 마모
          explanation: 임대 계약과 보증서에 자주 나와요. 여기서 tear는 '테어'로 읽어요.
    - id: s-4100-03
      speaker: Landlord
      english: Fading is one thing, but there was a sizable stain by the window.
      korean: 바랜 건 그렇다 쳐도 창가에 꽤 큰 얼룩이 있었어요.
    - id: s-4100-04
      speaker: Naomi
      english: That was there when I moved in, and I have dated photos to prove it.
      korean: 그건 입주할 때부터 있었고, 날짜가 찍힌 증거 사진도 있어요.
    - id: s-4100-05
      speaker: Landlord
      english: I don't recall that, though admittedly it was a long time ago.
      korean: 저는 기억이 안 나네요. 워낙 오래전 일이긴 합니다만.
    - id: s-4100-06
      speaker: Naomi
      english: I'd much prefer to settle this between us than in small claims court.
      korean: 소액 재판까지 가기보다는 저희끼리 해결하고 싶어요.
      notes:
        - phrase: small claims court
          meaning: 소액 사건 법원
          explanation: 대개 변호사 없이 진행할 수 있어서 미국의 보증금 분쟁에 흔히 등장해요.
    - id: s-4100-07
      speaker: Landlord
      english: Send me the photos, and if they back you up, I'll refund the difference.
      korean: 사진을 보내 주세요. 말씀하신 대로면 차액을 돌려드리죠.
    - id: s-4100-08
      speaker: Naomi
      english: You'll have them within the hour, and I'll expect a reply by Friday.
      korean: 한 시간 안에 보내 드릴 테니 금요일까지 답을 주세요.

- id: d-4101
  level: B2
  topic: Home
  title: A matter of taste
  voices: { Quentin: male, Isla: female }
  sentences:
    - id: s-4101-00
      speaker: Quentin
      english: Be honest. Do you think the orange wallpaper was a terrible mistake?
      korean: 솔직히 말해 봐, 주황색 벽지는 큰 실수였던 것 같아?
    - id: s-4101-01
      speaker: Isla
      english: I had my doubts at first, but it's really starting to grow on me.
      korean: 처음엔 미심쩍었는데 볼수록 정말 마음에 들어.
      notes:
        - phrase: grow on me
          meaning: 점점 좋아지다
          explanation: 처음엔 별로였던 것을 주어로 써요. 노래나 사람에게도 쓸 수 있어요.

- id: d-4102
  level: B2
  topic: Home
  title: What the inspector found
  voices: { Inspector: female, Graham: male, Luis: male-2 }
  sentences:
    - id: s-4102-00
      speaker: Inspector
      english: I've been over the house from top to bottom, and it's a mixed bag.
      korean: 집을 구석구석 다 살펴봤는데 좋은 점과 나쁜 점이 섞여 있네요.
      notes:
        - phrase: a mixed bag
          meaning: 좋고 나쁜 것이 섞인 것
          explanation: 한마디로 평가하기 어려운 결과를 전할 때 써요.
    - id: s-4102-01
      speaker: Graham
      english: We've already fallen in love with it, so please be gentle.
      korean: 저희가 이미 이 집에 반해 버려서요, 살살 말씀해 주세요.
    - id: s-4102-02
      speaker: Inspector
      english: The structure is sound, and the cracks in the hallway are purely cosmetic.
      korean: 구조는 튼튼하고, 복도의 균열은 순전히 미관상의 문제예요.
      notes:
        - phrase: purely cosmetic
          meaning: 순전히 외관상의
          explanation: 화장품과 상관없이 기능에는 지장이 없다는 뜻이에요.
    - id: s-4102-03
      speaker: Luis
      english: That's a relief, but I sense there's more coming.
      korean: 다행이긴 한데 뭔가 더 있을 것 같네요.
    - id: s-4102-04
      speaker: Inspector
      english: The roof is on its last legs, and I'd give it two winters at most.
      korean: 지붕은 수명이 거의 다 돼서 길어야 겨울 두 번이에요.
      notes:
        - phrase: on its last legs
          meaning: 수명이 다해 가는
          explanation: 아직 버티고는 있지만 곧 못 쓰게 될 물건에 써요.
    - id: s-4102-05
      speaker: Inspector
      english: What concerns me more is that the basement wiring isn't up to code.
      korean: 더 걱정되는 건 지하실 배선이 안전 기준에 안 맞는다는 거예요.
      notes:
        - phrase: up to code
          meaning: 건축 기준에 맞는
          explanation: 여기서 code는 암호가 아니라 건축과 안전에 관한 법규예요.
    - id: s-4102-06
      speaker: Graham
      english: The listing said the basement had been completely renovated last year.
      korean: 매물 소개에는 작년에 지하실을 전부 수리했다고 돼 있었는데요.
    - id: s-4102-07
      speaker: Inspector
      english: It was, but whoever did it clearly wasn't a licensed electrician.
      korean: 하긴 했는데, 누가 했든 면허 있는 전기 기사가 아닌 건 분명해요.
    - id: s-4102-08
      speaker: Luis
      english: Could you give us a ballpark figure for fixing all of it?
      korean: 전부 바로잡는 데 대략 얼마나 들지 알려 주실 수 있나요?
      notes:
        - phrase: a ballpark figure
          meaning: 어림잡은 수치
          explanation: 정확하지 않아도 되니 범위만 알려 달라고 할 때 써요.
    - id: s-4102-09
      speaker: Inspector
      english: Don't hold me to it, but somewhere around twenty-five thousand dollars.
      korean: 장담은 못 하지만 2만 5천 달러 안팎일 거예요.
    - id: s-4102-10
      speaker: Luis
      english: That would wipe out our savings, so maybe we should just walk away.
      korean: 그러면 저축이 바닥나니까 그냥 포기하는 게 나을지도 모르겠어.
    - id: s-4102-11
      speaker: Graham
      english: After forty open houses, I'm not sure I can face starting from scratch.
      korean: 집을 마흔 군데나 봤는데 처음부터 다시 할 엄두가 안 나.
    - id: s-4102-12
      speaker: Inspector
      english: For what it's worth, sellers often come down once they've seen a report like this.
      korean: 참고가 될지 모르겠지만, 이런 보고서를 보면 파는 쪽에서 값을 내리는 경우가 많아요.
      notes:
        - phrase: For what it's worth
          meaning: 도움이 될지 모르겠지만
          explanation: 요청받지 않은 의견을 겸손하게 보탤 때 써요.
    - id: s-4102-13
      speaker: Graham
      english: Then let's ask them to knock twenty thousand off and see what they say.
      korean: 그럼 2만 달러를 깎아 달라고 하고 뭐라는지 보자.
    - id: s-4102-14
      speaker: Luis
      english: Fine, but if they refuse, I need to know you're prepared to let it go.
      spoken: Fine, but if they ree-fuse, I need to know you're prepared to let it go.
      korean: 좋아, 하지만 거절당하면 포기할 각오가 돼 있는지는 알아야겠어.
    - id: s-4102-15
      speaker: Graham
      english: I won't be happy about it, but you have my word.
      korean: 기쁘진 않겠지만 약속할게.
    - id: s-4102-16
      speaker: Inspector
      english: You'll have the full report tonight, so your agent can take it from there.
      korean: 오늘 밤에 전체 보고서를 드릴 테니 그다음은 중개인에게 맡기시면 돼요.

- id: d-4103
  level: B2
  topic: Home
  title: A kitchen six weeks late
  voices: { Meredith: female, Contractor: male }
  sentences:
    - id: s-4103-00
      speaker: Meredith
      english: You assured me this would take a month, and we're now in week ten.
      korean: 한 달이면 된다고 장담하셨는데 지금 10주째예요.
    - id: s-4103-01
      speaker: Contractor
      english: Nobody could have predicted the rot we found under the old floor.
      korean: 예전 바닥 밑이 썩어 있을 줄은 아무도 예상할 수 없었어요.
    - id: s-4103-02
      speaker: Meredith
      english: I accept that, but it doesn't explain why no one showed up last week.
      korean: 그건 인정해요. 하지만 지난주에 아무도 안 온 이유는 안 되죠.
    - id: s-4103-03
      speaker: Contractor
      english: I'll level with you. I took on another job and spread myself too thin.
      korean: 솔직히 말씀드릴게요. 다른 공사를 맡으면서 일을 너무 벌였어요.
      notes:
        - phrase: spread myself too thin
          meaning: 일을 너무 많이 벌였다
          explanation: 버터를 얇게 펴 바르듯 힘이 분산돼 어느 것도 제대로 못 한다는 뜻이에요.
    - id: s-4103-04
      speaker: Meredith
      english: Meanwhile, my family has been washing dishes in the bathtub since March.
      korean: 그동안 우리 가족은 3월부터 욕조에서 설거지를 하고 있어요.
    - id: s-4103-05
      speaker: Contractor
      english: I could finish in a week, but only by cutting corners on the tile.
      korean: 일주일 안에 끝낼 수도 있지만 그러려면 타일을 대충 해야 해요.
      notes:
        - phrase: cutting corners
          meaning: 대충 해치우는
          explanation: 시간이나 돈을 아끼려고 필요한 과정을 빼먹는 거예요.
    - id: s-4103-06
      speaker: Meredith
      english: I don't want it rushed. I want a date you can actually commit to.
      korean: 서두르라는 게 아니에요. 실제로 지키실 수 있는 날짜를 달라는 거예요.
    - id: s-4103-07
      speaker: Contractor
      english: The twentieth, then, and I'll have the sink hooked up by tomorrow.
      korean: 그럼 20일로 하죠. 싱크대는 내일까지 연결해 놓겠습니다.
      notes:
        - phrase: hooked up
          meaning: 연결된
          explanation: 기기를 수도, 전기, 인터넷에 이어 쓸 수 있게 한다는 뜻이에요.
    - id: s-4103-08
      speaker: Meredith
      english: Good, and the final payment can wait until everything's been completed.
      korean: 좋아요, 잔금은 전부 마무리된 다음에 드릴게요.

- id: d-4104
  level: B2
  topic: Home
  title: Pushing back on a rent increase
  voices: { Tariq: male, Manager: female }
  sentences:
    - id: s-4104-00
      speaker: Tariq
      english: I got the renewal notice, and a fifteen percent increase seems pretty steep.
      korean: 재계약 안내를 받았는데 15퍼센트 인상은 좀 과한 것 같아요.
      notes:
        - phrase: steep
          meaning: (가격이) 너무 센
          explanation: 원래 '가파른'이라는 뜻이에요. 납득하기 어려울 만큼 비싸다는 느낌이에요.
    - id: s-4104-01
      speaker: Manager
      english: It simply brings your unit in line with others in the neighborhood.
      korean: 그 세대를 주변 시세에 맞춘 것뿐입니다.
      notes:
        - phrase: in line with
          meaning: ~와 같은 수준으로
          explanation: 기준이나 예상에 맞는다고 할 때 쓰는 다소 격식 있는 말이에요.
    - id: s-4104-02
      speaker: Tariq
      english: Those have new kitchens, whereas my stove is practically an antique.
      korean: 그 집들은 부엌이 새것인데 제 가스레인지는 거의 골동품이잖아요.
    - id: s-4104-03
      speaker: Tariq
      english: Besides, I haven't been late with the rent once in four years.
      korean: 게다가 저는 4년 동안 월세를 한 번도 늦게 낸 적이 없어요.
    - id: s-4104-04
      speaker: Manager
      english: You've been a model tenant, but the owner hasn't left me much wiggle room.
      korean: 모범적인 세입자이신 건 맞지만, 건물주가 제게 조정할 여지를 별로 안 줬어요.
      notes:
        - phrase: wiggle room
          meaning: 조정의 여지
          explanation: 몸을 꼼지락거릴 틈이라는 뜻으로 가격이나 일정 협상에 써요.
    - id: s-4104-05
      speaker: Tariq
      english: If it sat empty for even two months, he'd lose more than he'd gain.
      korean: 두 달만 비어 있어도 건물주는 얻는 것보다 잃는 게 많을 텐데요.
    - id: s-4104-06
      speaker: Manager
      english: I can't argue with the math. What figure did you have in mind?
      korean: 계산은 반박할 수가 없네요. 얼마를 생각하고 계세요?
    - id: s-4104-07
      speaker: Tariq
      english: Five percent, and in return I'd be willing to sign for two years.
      korean: 5퍼센트요. 대신 2년 계약을 할 의향이 있어요.
    - id: s-4104-08
      speaker: Manager
      english: I doubt he'll go below seven, but I'll make the case for you.
      korean: 7퍼센트 밑으로는 안 될 것 같지만 제가 잘 설득해 볼게요.

- id: d-4105
  level: B2
  topic: Home
  title: The wrong shade of front door
  voices: { Chairman: male, Bernadette: female }
  sentences:
    - id: s-4105-00
      speaker: Chairman
      english: It's come to our attention that your front door isn't an approved color.
      korean: 댁의 현관문이 승인된 색상이 아니라는 걸 저희가 알게 됐습니다.
      notes:
        - phrase: come to our attention
          meaning: 저희가 알게 되었다
          explanation: 누가 알렸는지는 밝히지 않고 문제를 지적하는 공문 투예요.
    - id: s-4105-01
      speaker: Bernadette
      english: It's been red for two years, so why is the association raising it now?
      korean: 빨간색이 된 지 2년인데 주민 협회가 왜 이제 와서 문제 삼는 거죠?
    - id: s-4105-02
      speaker: Chairman
      english: We received a complaint, and once that happens, my hands are tied.
      korean: 민원이 들어왔고, 일단 그렇게 되면 저도 어쩔 도리가 없습니다.
      notes:
        - phrase: my hands are tied
          meaning: 나도 어쩔 수 없다
          explanation: 돕고 싶어도 규정이나 윗선 때문에 못 한다는 뜻이에요.
    - id: s-4105-03
      speaker: Bernadette
      english: I fail to see how my door is hurting anybody's property values.
      korean: 제 문이 어떻게 남의 집값을 떨어뜨린다는 건지 모르겠네요.
    - id: s-4105-04
      speaker: Chairman
      english: Personally, I like it, but letting it slide would set a precedent.
      korean: 개인적으로는 마음에 들지만 눈감아 드리면 선례가 됩니다.
      notes:
        - phrase: letting it slide
          meaning: 눈감아 주는 것
          explanation: 잘못인 줄 알면서 문제 삼지 않고 넘어간다는 뜻이에요.
    - id: s-4105-05
      speaker: Bernadette
      english: Then what would it take to get the rule itself changed?
      korean: 그럼 규정 자체를 바꾸려면 뭐가 필요하죠?
    - id: s-4105-06
      speaker: Chairman
      english: You'd need signatures from two-thirds of the owners before the June meeting.
      korean: 6월 회의 전까지 소유주 3분의 2의 서명을 받으셔야 합니다.
    - id: s-4105-07
      speaker: Bernadette
      english: In that case, the door stays red, and I'll start collecting them tonight.
      korean: 그렇다면 문은 빨간 채로 두고, 오늘 저녁부터 서명을 받겠어요.

- id: d-4106
  level: B2
  topic: Home
  title: A cozy cottage with character
  voices: { Dexter: male, Paloma: female }
  sentences:
    - id: s-4106-00
      speaker: Dexter
      english: This one's described as a cozy cottage with tons of character.
      korean: 이 집은 개성이 넘치는 아늑한 주택이라고 소개돼 있어.
    - id: s-4106-01
      speaker: Paloma
      english: Reading between the lines, it's tiny and nothing has been repaired in decades.
      korean: 속뜻을 읽자면 코딱지만 하고 수십 년간 고친 데가 없다는 거지.
      notes:
        - phrase: Reading between the lines
          meaning: 행간을 읽자면
          explanation: 글에 직접 쓰여 있지 않은 속뜻을 짐작할 때 써요.
    - id: s-4106-02
      speaker: Dexter
      english: I wouldn't mind a fixer-upper if the price reflected it.
      korean: 가격에 반영만 돼 있다면 고쳐 살아야 하는 집도 난 괜찮아.
      notes:
        - phrase: a fixer-upper
          meaning: 손볼 데가 많은 집
          explanation: 싸게 사서 직접 고치는 집을 가리키는 부동산 용어예요.
    - id: s-4106-03
      speaker: Paloma
      english: Then let's see it on a rainy day, when the leaks will show.
      korean: 그럼 새는 데가 드러나게 비 오는 날 보러 가자.

- id: d-4107
  level: B2
  topic: Home
  title: Just tell me what to do
  voices: { Alicia: female, Ross: male }
  sentences:
    - id: s-4107-00
      speaker: Ross
      english: You've been slamming cabinets all evening, so I assume I've done something.
      korean: 저녁 내내 찬장을 쾅쾅 닫는 걸 보니 내가 뭘 잘못했나 보네.
    - id: s-4107-01
      speaker: Alicia
      english: You stepped over that laundry basket three times without so much as glancing at it.
      korean: 저 빨래 바구니를 쳐다보지도 않고 세 번이나 넘어 다녔잖아.
    - id: s-4107-02
      speaker: Ross
      english: If you'd asked me to take it upstairs, I would have done it.
      korean: 위층에 갖다 놓으라고 했으면 갖다 놨을 거야.
    - id: s-4107-03
      speaker: Alicia
      english: That's precisely the problem, because I shouldn't have to ask.
      korean: 바로 그게 문제야. 내가 부탁해야 할 일이 아니니까.
    - id: s-4107-04
      speaker: Ross
      english: I think I pull my weight, considering I cook four nights a week.
      korean: 일주일에 나흘은 저녁을 하니까 나도 내 몫은 한다고 생각하는데.
      notes:
        - phrase: pull my weight
          meaning: 내 몫을 다하다
          explanation: 노 젓기에서 온 말로, 함께 하는 일에서 짐이 되지 않는다는 뜻이에요.
    - id: s-4107-05
      speaker: Alicia
      english: You do, but who plans the meals and notices when we're running low on things?
      korean: 하긴 하지. 그런데 식단을 짜고 뭐가 떨어져 가는지 챙기는 건 누구야?
      notes:
        - phrase: running low on
          meaning: ~이 떨어져 가는
          explanation: 완전히 바닥난 run out of의 전 단계예요.
    - id: s-4107-06
      speaker: Ross
      english: I suppose I'd always assumed you enjoyed being on top of all that.
      korean: 자기가 그런 걸 다 꿰고 있는 걸 좋아하는 줄로만 알았던 것 같아.
      notes:
        - phrase: on top of
          meaning: ~을 빈틈없이 챙기는
          explanation: 위치가 아니라 상황을 잘 파악하고 관리한다는 뜻이에요.
    - id: s-4107-07
      speaker: Alicia
      english: It's like running a small company that I can never clock out of.
      korean: 퇴근이 없는 작은 회사를 운영하는 기분이야.
    - id: s-4107-08
      speaker: Ross
      english: Can I say something in my defense without it turning into a fight?
      korean: 싸움으로 번지지 않는 선에서 내 변명도 하나 해도 돼?
      notes:
        - phrase: in my defense
          meaning: 변명을 하자면
          explanation: 잘못을 어느 정도 인정하면서 내 사정을 덧붙일 때 써요.
    - id: s-4107-09
      speaker: Ross
      english: Whenever I do take the initiative, you follow me around and redo it.
      korean: 내가 막상 알아서 하면 자기가 따라다니면서 다시 하잖아.
      notes:
        - phrase: take the initiative
          meaning: 먼저 나서서 하다
          explanation: 시키기 전에 스스로 움직인다는 뜻으로 직장에서도 자주 써요.
    - id: s-4107-10
      speaker: Alicia
      english: That's uncomfortably close to the truth, especially where towels are concerned.
      korean: 뜨끔할 만큼 맞는 말이네. 특히 수건에 관해서는.
    - id: s-4107-11
      speaker: Ross
      english: So after a while, it seemed safer to wait for instructions.
      korean: 그러다 보니 시킬 때까지 기다리는 게 더 안전해 보였어.
    - id: s-4107-12
      speaker: Alicia
      english: What if you took over food entirely, from the planning to the shopping?
      korean: 먹는 건 계획부터 장보기까지 자기가 통째로 맡으면 어때?
    - id: s-4107-13
      speaker: Ross
      english: I'd be glad to, provided you don't hover when I do it differently.
      korean: 기꺼이 할게. 내가 다르게 하더라도 옆에서 감시하지만 않는다면.
      notes:
        - phrase: hover
          meaning: 주위를 맴돌며 간섭하다
          explanation: 헬리콥터가 공중에 떠 있듯 곁을 떠나지 않고 지켜본다는 뜻이에요.
    - id: s-4107-14
      speaker: Alicia
      english: I'll bite my tongue, even if we run out of milk.
      korean: 우유가 떨어지더라도 꾹 참고 말 안 할게.
    - id: s-4107-15
      speaker: Ross
      english: Let's give it a month and then talk about how it's going.
      korean: 한 달 해 보고 어떤지 다시 얘기하자.
    - id: s-4107-16
      speaker: Alicia
      english: All right, and I'm sorry I let it build up for so long.
      korean: 그래, 그리고 이렇게 오래 쌓아 두기만 해서 미안해.

- id: d-4108
  level: B2
  topic: Home
  title: A fence on the wrong side
  voices: { Harlan: male, Mei: female }
  sentences:
    - id: s-4108-00
      speaker: Harlan
      english: This is awkward, but according to our survey, your fence is on our land.
      korean: 말씀드리기 껄끄럽지만, 측량을 해 보니 댁의 울타리가 저희 땅에 있더군요.
    - id: s-4108-01
      speaker: Mei
      english: There must be some mistake, since it was there long before either of us.
      korean: 뭔가 착오가 있겠죠. 두 집 다 이사 오기 훨씬 전부터 있던 건데요.
    - id: s-4108-02
      speaker: Harlan
      english: Whoever built it must have eyeballed it, because it's off by three feet.
      korean: 3피트나 어긋난 걸 보면 세운 사람이 눈대중으로 했나 봐요.
      notes:
        - phrase: eyeballed it
          meaning: 눈대중으로 했다
          explanation: 자나 계량컵 없이 어림으로 한다는 구어예요. 요리할 때도 써요.
    - id: s-4108-03
      speaker: Mei
      english: That strip happens to include the roses I've spent eleven years growing.
      korean: 하필 그 자리에 제가 11년 동안 키운 장미가 있어요.
    - id: s-4108-04
      speaker: Harlan
      english: I realize that, and the last thing I want is to fall out over it.
      korean: 알고 있어요. 그 일로 사이가 틀어지는 건 저도 정말 원치 않고요.
      notes:
        - phrase: fall out over
          meaning: ~ 때문에 사이가 틀어지다
          explanation: 다툰 원인은 over 뒤에, 상대는 with 뒤에 말해요.
    - id: s-4108-05
      speaker: Harlan
      english: My only concern is that it could complicate things when we sell.
      korean: 다만 집을 팔 때 일이 복잡해질까 봐 걱정이에요.
    - id: s-4108-06
      speaker: Mei
      english: Could we sign something acknowledging it's yours, and leave the fence as it is?
      korean: 그 댁 땅이라고 인정하는 서류에 서명하고 울타리는 그대로 두면 안 될까요?
    - id: s-4108-07
      speaker: Harlan
      english: I'd be open to that, assuming a lawyer says it would hold up.
      korean: 변호사가 효력이 있다고만 하면 저는 그것도 괜찮아요.
      notes:
        - phrase: hold up
          meaning: (따져도) 효력이 있다
          explanation: 계약이나 주장이 검증을 견딘다는 뜻이에요.
    - id: s-4108-08
      speaker: Mei
      english: Then leave me a copy of the survey, and we'll split the legal fee.
      korean: 그럼 측량도 사본을 주고 가세요. 변호사 비용은 반씩 내죠.

- id: d-4109
  level: B2
  topic: Home
  title: More than he bargained for
  voices: { Colette: female, Vernon: male }
  sentences:
    - id: s-4109-00
      speaker: Colette
      english: When I left this morning, you were replacing a single cracked tile.
      korean: 아침에 내가 나갈 땐 금 간 타일 한 장을 갈고 있었잖아.
    - id: s-4109-01
      speaker: Vernon
      english: One thing led to another, and now we don't technically have a wall.
      korean: 어쩌다 보니 일이 커져서, 엄밀히 말하면 이제 벽이 없어.
      notes:
        - phrase: One thing led to another
          meaning: 어쩌다 보니 일이 커졌다
          explanation: 중간 과정을 자세히 말하고 싶지 않을 때 건너뛰는 말이에요.
    - id: s-4109-02
      speaker: Colette
      english: At what point were you planning to admit you're in over your head?
      korean: 감당이 안 된다는 건 언제쯤 인정할 생각이었어?
      notes:
        - phrase: in over your head
          meaning: 감당 못 할 일에 빠진
          explanation: 물이 머리 위까지 찬 모습에서 나온 표현이에요.
    - id: s-4109-03
      speaker: Vernon
      english: About an hour ago, which is why a professional is coming at eight tomorrow.
      korean: 한 시간쯤 전에 인정했어. 그래서 내일 여덟 시에 전문가가 와.

- id: d-4110
  level: B2
  topic: Home
  title: Back in his old bedroom
  voices: { Mom: female, Spencer: male }
  sentences:
    - id: s-4110-00
      speaker: Mom
      english: We're glad to have you back, but we ought to lay down some ground rules.
      korean: 네가 돌아와서 좋다만 기본 규칙은 좀 정해 둬야겠다.
      notes:
        - phrase: ground rules
          meaning: 기본 규칙
          explanation: 함께 살거나 일하기 전에 미리 합의해 두는 원칙이에요.
    - id: s-4110-01
      speaker: Spencer
      english: I'm twenty-nine, Mom, so I hope you're not about to give me a curfew.
      korean: 엄마, 저 스물아홉이에요. 통금을 정하시려는 건 아니겠죠.
    - id: s-4110-02
      speaker: Mom
      english: Come and go as you please, but text me if you won't be home.
      korean: 드나드는 건 마음대로 하되, 안 들어올 거면 문자는 해.
      notes:
        - phrase: as you please
          meaning: 하고 싶은 대로
          explanation: 여기서 please는 부탁이 아니라 '원하다'라는 동사예요.
    - id: s-4110-03
      speaker: Spencer
      english: That's reasonable, and in return, I'd appreciate it if you knocked.
      korean: 그건 당연하죠. 대신 노크는 해 주셨으면 좋겠어요.
    - id: s-4110-04
      speaker: Spencer
      english: I'd also like to pay some rent, so I don't feel like I'm freeloading.
      korean: 그리고 얹혀사는 기분이 안 들게 월세도 좀 내고 싶어요.
      notes:
        - phrase: freeloading
          meaning: 공짜로 얹혀사는
          explanation: 남의 호의에 기대 아무것도 안 낸다는 부정적인 말이에요.
    - id: s-4110-05
      speaker: Mom
      english: I'd rather you saved it, since the idea is to get back on your feet.
      korean: 다시 자립하자고 들어온 거니까 그 돈은 모았으면 좋겠구나.
    - id: s-4110-06
      speaker: Spencer
      english: Then let me cover groceries, or I'll slip back into being sixteen.
      korean: 그럼 장 보는 값은 제가 낼게요. 안 그러면 열여섯 살 때로 돌아갈 것 같아요.
    - id: s-4110-07
      speaker: Mom
      english: Fair enough, and we'll see where things stand in six months.
      korean: 그러자. 그리고 여섯 달 뒤에 상황을 다시 보자꾸나.

- id: d-4111
  level: B2
  topic: Home
  title: Strangers with suitcases
  voices: { Lenore: female, Kip: male }
  sentences:
    - id: s-4111-00
      speaker: Lenore
      english: I couldn't help noticing a steady stream of strangers going into your apartment.
      korean: 댁에 낯선 사람들이 끊임없이 드나드는 게 눈에 띄더라고요.
      notes:
        - phrase: couldn't help noticing
          meaning: 눈에 띄지 않을 수 없었다
          explanation: 일부러 엿본 게 아니라는 뜻을 깔고 지적을 시작하는 말이에요.
    - id: s-4111-01
      speaker: Kip
      english: I rent it out when I'm traveling, just to help make ends meet.
      korean: 출장 갈 때 생활비에 보태려고 빌려주고 있어요.
      notes:
        - phrase: make ends meet
          meaning: 수입으로 겨우 꾸려 가다
          explanation: 버는 돈과 나가는 돈을 간신히 맞춘다는 뜻이에요.
    - id: s-4111-02
      speaker: Lenore
      english: One of them tried to unlock my door at two in the morning.
      korean: 그중 한 명이 새벽 두 시에 저희 집 문을 열려고 했어요.
    - id: s-4111-03
      speaker: Kip
      english: That must have been frightening, and I'll make the instructions clearer.
      korean: 많이 놀라셨겠어요. 안내를 더 분명하게 해 둘게요.
    - id: s-4111-04
      speaker: Lenore
      english: It goes beyond that, since dozens of people now know our entry code.
      korean: 그 정도 문제가 아니에요. 이제 수십 명이 공동 현관 비밀번호를 알잖아요.
    - id: s-4111-05
      speaker: Kip
      english: I do own the place, so isn't it my business who stays there?
      korean: 제 소유인데 누가 묵든 제가 알아서 할 일 아닌가요?
    - id: s-4111-06
      speaker: Lenore
      english: Not when you collect the income and the rest of us bear the risk.
      korean: 수입은 혼자 챙기시고 위험은 나머지 주민이 떠안는다면 아니죠.
    - id: s-4111-07
      speaker: Lenore
      english: I wanted to tell you directly rather than go over your head to the board.
      korean: 입주자 대표 회의에 바로 알리기보다 직접 말씀드리고 싶었어요.
      notes:
        - phrase: go over your head
          meaning: 당사자를 건너뛰고 윗선에 말하다
          explanation: 회사에서 직속 상사를 건너뛸 때도 써요.
    - id: s-4111-08
      speaker: Kip
      english: I appreciate that, and I'll stop taking bookings until we've all discussed it.
      korean: 그건 감사합니다. 다 같이 논의할 때까지 예약은 안 받을게요.

- id: d-4112
  level: B2
  topic: Home
  title: Too much house for two
  voices: { Eleanor: female, Frank: male }
  sentences:
    - id: s-4112-00
      speaker: Eleanor
      english: It occurred to me today that I haven't set foot upstairs since Christmas.
      korean: 오늘 문득 생각났는데, 크리스마스 이후로 위층에 발을 들인 적이 없어.
      notes:
        - phrase: set foot
          meaning: 발을 들이다
          explanation: 주로 부정문으로 써서 그곳에 전혀 안 갔다는 것을 강조해요.
    - id: s-4112-01
      speaker: Frank
      english: If this is leading up to that condo brochure, my answer hasn't changed.
      korean: 그 아파트 안내 책자 얘기로 가려는 거면 내 대답은 그대로야.
      notes:
        - phrase: leading up to
          meaning: (본론으로) 이어지는
          explanation: 하고 싶은 말을 바로 하지 않고 뜸을 들일 때 써요.
    - id: s-4112-02
      speaker: Eleanor
      english: We're heating four bedrooms so the two of us can sit in the kitchen.
      korean: 둘이 부엌에 앉아 있자고 방 네 개에 난방을 하고 있잖아.
    - id: s-4112-03
      speaker: Frank
      english: And where would the grandchildren sleep if we were to downsize?
      korean: 집을 줄여 가면 손주들은 어디서 자고?
      notes:
        - phrase: downsize
          meaning: 작은 집으로 줄여 가다
          explanation: 회사에 쓰면 인원을 줄인다는 뜻이 돼요.
    - id: s-4112-04
      speaker: Eleanor
      english: They come one week a year, and the upkeep eats up the other fifty-one.
      korean: 애들은 일 년에 한 주 오고, 나머지 쉰한 주는 집 관리로 다 가.
      notes:
        - phrase: upkeep
          meaning: 유지 관리
          explanation: 집이나 차를 좋은 상태로 두는 데 드는 수고와 비용을 함께 가리켜요.
    - id: s-4112-05
      speaker: Frank
      english: I happen to enjoy the upkeep, since it gives me a reason to get up.
      korean: 난 그 관리가 좋아. 아침에 일어날 이유가 되니까.
    - id: s-4112-06
      speaker: Eleanor
      english: I watched you stop twice on the basement stairs yesterday, Frank.
      korean: 프랭크, 어제 지하실 계단에서 두 번이나 멈춰 서는 거 봤어.
    - id: s-4112-07
      speaker: Frank
      english: I was hoping that had escaped your notice.
      korean: 그건 못 봤기를 바랐는데.
    - id: s-4112-08
      speaker: Eleanor
      english: I'd like us to move on our own terms, before a fall decides it for us.
      korean: 넘어져서 어쩔 수 없이 떠나기 전에 우리 뜻대로 이사했으면 해.
      notes:
        - phrase: on our own terms
          meaning: 우리가 정한 방식으로
          explanation: 상황에 떠밀리지 않고 조건과 시기를 스스로 정한다는 뜻이에요.
    - id: s-4112-09
      speaker: Frank
      english: It's not that I disagree, but I can't picture strangers living here.
      korean: 반대하는 건 아닌데, 여기 남이 사는 건 상상이 안 돼.
    - id: s-4112-10
      speaker: Frank
      english: The first thing they'd do is paint over the kids' heights on that doorframe.
      korean: 그 사람들은 저 문틀에 표시한 애들 키부터 페인트로 덮어 버릴 거야.
    - id: s-4112-11
      speaker: Eleanor
      english: Then we'll pry it off and take it with us.
      korean: 그럼 문틀을 떼어서 가져가면 되지.
    - id: s-4112-12
      speaker: Frank
      english: You've clearly given this a lot more thought than you've let on.
      korean: 내색한 것보다 훨씬 많이 생각해 본 모양이네.
      notes:
        - phrase: let on
          meaning: 내색하다
          explanation: 알고 있거나 느끼는 것을 드러낸다는 뜻이에요.
    - id: s-4112-13
      speaker: Eleanor
      english: I've cried over it, too, so don't imagine this comes easily to me.
      korean: 나도 이 일로 울었어. 나한테는 쉬운 일이라고 생각하지 마.
    - id: s-4112-14
      speaker: Frank
      english: Does this place have anywhere a person could keep a workbench?
      korean: 거기엔 작업대를 둘 만한 데가 있나?
    - id: s-4112-15
      speaker: Eleanor
      english: There's a shared workshop on the ground floor, and a garden out back.
      korean: 1층에 공동 작업실이 있고 뒤쪽엔 텃밭도 있어.
    - id: s-4112-16
      speaker: Frank
      english: I'll go look on Saturday, but looking is all I'm agreeing to.
      korean: 토요일에 가서 보긴 할게. 하지만 보는 것까지만 동의한 거야.

- id: d-4113
  level: B2
  topic: Home
  title: Every word through the wall
  voices: { Anders: male, Joelle: female }
  sentences:
    - id: s-4113-00
      speaker: Anders
      english: I thought you'd want to know that sound really carries between our apartments.
      korean: 저희 두 집 사이에 소리가 아주 잘 들린다는 걸 아셔야 할 것 같아서요.
      notes:
        - phrase: carries
          meaning: (소리가) 멀리 전달되다
          explanation: 소리나 목소리가 주어이면 목적어 없이 써요.
    - id: s-4113-01
      speaker: Joelle
      english: Oh dear, I'm almost afraid to ask how much you've overheard.
      korean: 어머나, 얼마나 들으셨는지 여쭤보기가 겁나네요.
    - id: s-4113-02
      speaker: Anders
      english: Nothing too private, but I can follow your work calls pretty much word for word.
      korean: 사적인 건 없었지만 업무 통화는 거의 한 마디 한 마디 다 들려요.
    - id: s-4113-03
      speaker: Joelle
      english: Those are supposed to be confidential, so I'll move my desk tonight.
      korean: 밖으로 새면 안 되는 통화니까 오늘 밤에 책상을 옮길게요.

- id: d-4114
  level: B2
  topic: Home
  title: Two households, one sofa
  voices: { Imogen: female, Rashad: male }
  sentences:
    - id: s-4114-00
      speaker: Imogen
      english: Between us, we own two of everything, so something has to give.
      korean: 둘이 합치면 뭐든 두 개씩이라 뭔가는 포기해야 해.
      notes:
        - phrase: something has to give
          meaning: 뭔가는 포기해야 한다
          explanation: 지금 상태로는 유지가 안 돼서 어느 한쪽이 양보해야 한다는 뜻이에요.
    - id: s-4114-01
      speaker: Rashad
      english: I've noticed that everything on your list to sell happens to be mine.
      korean: 자기가 쓴 판매 목록에 있는 게 공교롭게도 전부 내 거더라.
    - id: s-4114-02
      speaker: Imogen
      english: No offense, but your sofa has definitely seen better days.
      korean: 기분 나쁘게 듣지는 마. 자기 소파는 확실히 낡을 대로 낡았어.
      notes:
        - phrase: seen better days
          meaning: 한창때가 지났다
          explanation: 낡고 허름하다는 말을 익살스럽게 돌려 하는 표현이에요.
    - id: s-4114-03
      speaker: Rashad
      english: It's less about the sofa than feeling like a guest in your apartment.
      korean: 소파 때문이라기보다 자기 집에 온 손님 같은 기분이 들어서 그래.
    - id: s-4114-04
      speaker: Imogen
      english: I hadn't looked at it that way, and that's not what I want at all.
      korean: 그렇게는 생각 못 했어. 그건 전혀 내가 바라는 게 아니야.
    - id: s-4114-05
      speaker: Rashad
      english: I'd just like to walk in and see some evidence that I live here.
      korean: 집에 들어왔을 때 내가 여기 산다는 흔적이 좀 보였으면 할 뿐이야.
    - id: s-4114-06
      speaker: Imogen
      english: Suppose we each pick three things that stay, no questions asked.
      korean: 각자 무조건 남길 물건을 세 개씩 고르면 어떨까.
      notes:
        - phrase: no questions asked
          meaning: 이유를 묻지 않고
          explanation: 문장 끝에 덧붙여요. 무조건 환불 광고에서도 볼 수 있어요.
    - id: s-4114-07
      speaker: Rashad
      english: Then I'll take my desk, the record player, and my grandmother's rug.
      korean: 그럼 난 내 책상, 턴테이블, 그리고 할머니 러그로 할게.
    - id: s-4114-08
      speaker: Imogen
      english: Done, and let's shop for a sofa that belongs to both of us.
      korean: 좋아, 그리고 소파는 우리 둘의 것으로 새로 보러 가자.

- id: d-4115
  level: B2
  topic: Home
  title: Getting a house ready to sell
  voices: { Agent: male, Dolores: female }
  sentences:
    - id: s-4115-00
      speaker: Agent
      english: It's a lovely home, but I'd suggest toning it down before we list it.
      korean: 멋진 집이지만 매물로 내놓기 전에 분위기를 좀 차분하게 하시면 좋겠어요.
      notes:
        - phrase: toning it down
          meaning: 덜 튀게 하는 것
          explanation: 색이나 장식뿐 아니라 말의 수위를 낮출 때도 써요.
    - id: s-4115-01
      speaker: Dolores
      english: Is that a diplomatic way of saying you don't care for purple?
      korean: 보라색이 마음에 안 든다는 말을 돌려서 하시는 건가요?
      notes:
        - phrase: don't care for
          meaning: 좋아하지 않는다
          explanation: don't like의 점잖은 표현이에요. 관심 없다는 don't care about과 달라요.
    - id: s-4115-02
      speaker: Agent
      english: My taste is irrelevant, but buyers need to picture themselves living here.
      korean: 제 취향은 상관없고, 집 보러 온 분들이 여기서 사는 모습을 그려 볼 수 있어야 해요.
    - id: s-4115-03
      speaker: Dolores
      english: Surely people have enough imagination to see past a coat of paint.
      korean: 페인트 색 정도는 감안하고 볼 상상력은 다들 있지 않겠어요.
      notes:
        - phrase: see past
          meaning: ~ 너머를 보다
          explanation: 눈에 띄는 단점에 가려진 본모습을 알아본다는 뜻이에요.
    - id: s-4115-04
      speaker: Agent
      english: You'd think so, yet most make up their minds within a minute.
      korean: 그럴 것 같지만 대부분 1분 안에 마음을 정해요.
    - id: s-4115-05
      speaker: Agent
      english: I'd also put the family photos and about half the furniture in storage.
      korean: 가족사진과 가구 절반쯤도 창고에 맡기시는 게 좋겠고요.
    - id: s-4115-06
      speaker: Dolores
      english: It feels a bit like being asked to erase thirty years of my life.
      korean: 제 인생 30년을 지우라는 말처럼 느껴지네요.
    - id: s-4115-07
      speaker: Agent
      english: It might help to think of it as getting a head start on packing.
      korean: 이삿짐을 미리 싸기 시작한다고 생각하시면 좀 나을 거예요.
    - id: s-4115-08
      speaker: Dolores
      english: Very well, you can paint the walls, but the piano stays where it is.
      korean: 좋아요, 벽은 칠하세요. 하지만 피아노는 그 자리에 둘 거예요.

- id: d-4116
  level: B2
  topic: Home
  title: A solar pitch at the door
  voices: { Salesman: male, Thea: female }
  sentences:
    - id: s-4116-00
      speaker: Salesman
      english: With a roof like yours, solar panels would practically pay for themselves.
      korean: 이런 지붕이면 태양광 패널은 사실상 저절로 본전이 뽑힙니다.
      notes:
        - phrase: pay for themselves
          meaning: 본전을 뽑다
          explanation: 아낀 돈이 산 값만큼 된다는 뜻으로 물건을 주어로 써요.
    - id: s-4116-01
      speaker: Thea
      english: I'm not opposed in principle, but how long would it take to break even?
      korean: 원칙적으로 반대는 아닌데, 본전이 되려면 얼마나 걸리죠?
    - id: s-4116-02
      speaker: Salesman
      english: Typically around eight years, and our discount happens to expire tonight.
      korean: 보통 8년쯤이고, 마침 할인이 오늘 밤에 끝납니다.
    - id: s-4116-03
      speaker: Thea
      english: Does that estimate factor in the enormous oak shading half my house?
      korean: 그 추정치에 우리 집 절반을 가리는 저 거대한 참나무도 감안돼 있나요?
      notes:
        - phrase: factor in
          meaning: 계산에 넣다
          explanation: 비용이나 시간을 따질 때 어떤 요소를 포함한다는 뜻이에요.
    - id: s-4116-04
      speaker: Salesman
      english: Not exactly, although plenty of customers choose to have their trees removed.
      korean: 딱히 그렇진 않습니다만, 나무를 베어 내시는 고객도 많아요.
    - id: s-4116-05
      speaker: Thea
      english: Cutting down a tree to help the environment seems a little backward.
      korean: 환경을 위한다고 나무를 베는 건 좀 앞뒤가 안 맞는 것 같은데요.
    - id: s-4116-06
      speaker: Salesman
      english: What if I had a word with my manager about extending the offer?
      korean: 제가 매니저에게 할인 기간을 늘려 달라고 얘기해 보면 어떨까요?
    - id: s-4116-07
      speaker: Thea
      english: I make it a rule never to sign anything on the doorstep, so I'll pass.
      korean: 문 앞에서는 어떤 것에도 서명하지 않는 게 제 원칙이라 사양할게요.
      notes:
        - phrase: make it a rule
          meaning: ~을 원칙으로 삼다
          explanation: 상대 탓이 아니라 내 방침이라고 하면서 거절할 수 있어요.

- id: d-4117
  level: B2
  topic: Home
  title: Guests in twenty minutes
  voices: { Sylvie: female, Amos: male }
  sentences:
    - id: s-4117-00
      speaker: Sylvie
      english: Your parents just called to say they're in the area and might drop by.
      korean: 자기 부모님이 근처에 오셨다고 들를지도 모른다고 방금 전화하셨어.
    - id: s-4117-01
      speaker: Amos
      english: There's no way we can make this place presentable on such short notice.
      korean: 이렇게 갑자기는 집을 손님 맞을 만하게 만들 방법이 없어.
      notes:
        - phrase: on such short notice
          meaning: 이렇게 촉박하게
          explanation: 준비할 시간을 거의 안 주고 알렸을 때 써요. 감사 인사에도 자주 붙여요.
    - id: s-4117-02
      speaker: Sylvie
      english: Concentrate on whatever's visible from the sofa, and shove the rest in the bedroom.
      korean: 소파에서 보이는 데만 집중하고 나머지는 침실에 밀어 넣어.
    - id: s-4117-03
      speaker: Amos
      english: I'll tackle the bathroom, since that's where my mother always looks first.
      korean: 어머니가 늘 제일 먼저 보시는 데가 욕실이니까 거긴 내가 맡을게.

- id: d-4118
  level: B2
  topic: Home
  title: Owning less, or just throwing away?
  voices: { Caspar: male, Renee: female }
  sentences:
    - id: s-4118-00
      speaker: Renee
      english: Your apartment looks as though it's been burglarized by someone very tidy.
      korean: 너희 집은 아주 깔끔한 도둑이 털어 간 것 같다.
    - id: s-4118-01
      speaker: Caspar
      english: I've pared it down to a hundred possessions, and I've never felt lighter.
      korean: 물건을 백 개로 줄였는데 이렇게 홀가분한 적이 없어.
      notes:
        - phrase: pared it down
          meaning: 최소한으로 줄였다
          explanation: pare는 껍질을 깎는다는 뜻이에요. 조금씩 덜어 내는 느낌이에요.
    - id: s-4118-02
      speaker: Renee
      english: I see the appeal, but isn't minimalism something of a luxury?
      korean: 매력은 알겠는데, 미니멀리즘도 일종의 사치 아니야?
      notes:
        - phrase: something of a
          meaning: 일종의, 어느 정도는
          explanation: 명사 앞에 붙여 단정하는 느낌을 누그러뜨려요.
    - id: s-4118-03
      speaker: Caspar
      english: How can owning less possibly count as a luxury?
      korean: 덜 갖는 게 어떻게 사치가 될 수 있어?
    - id: s-4118-04
      speaker: Renee
      english: You can toss things out because you could afford to buy them again.
      korean: 다시 살 형편이 되니까 버릴 수 있는 거잖아.
    - id: s-4118-05
      speaker: Renee
      english: My grandmother held on to every jar because she had nothing to fall back on.
      korean: 우리 할머니는 기댈 데가 없으셔서 병 하나도 안 버리셨어.
      notes:
        - phrase: fall back on
          meaning: (어려울 때) 기대다
          explanation: 비상금이나 기술처럼 일이 잘못됐을 때 의지할 것에 써요.
    - id: s-4118-06
      speaker: Caspar
      english: I take your point, though most of my clutter came from shopping out of boredom.
      korean: 무슨 말인지는 알겠어. 다만 내 잡동사니는 대부분 심심해서 산 것들이었어.
    - id: s-4118-07
      speaker: Renee
      english: Then the real test is whether you stop buying, not how much you discard.
      korean: 그럼 진짜 관건은 얼마나 버리느냐가 아니라 안 사게 되느냐겠네.
    - id: s-4118-08
      speaker: Caspar
      english: Agreed, so come back in a year and judge for yourself.
      korean: 동의해. 그러니까 1년 뒤에 와서 직접 판단해 봐.

- id: d-4119
  level: B2
  topic: Home
  title: After the basement flooded
  voices: { Adjuster: female, Emilio: male }
  sentences:
    - id: s-4119-00
      speaker: Adjuster
      english: Before I assess the damage, can you tell me how the water got in?
      korean: 피해를 산정하기 전에, 물이 어떻게 들어왔는지 말씀해 주시겠어요?
    - id: s-4119-01
      speaker: Emilio
      english: We woke up the morning after the storm, and it was already ankle deep.
      korean: 폭풍이 지나간 다음 날 아침에 일어나 보니 벌써 발목까지 차 있었어요.
      notes:
        - phrase: ankle deep
          meaning: 발목 깊이의
          explanation: 신체 부위 뒤에 deep을 붙여 깊이를 나타내요. knee나 waist도 돼요.
    - id: s-4119-02
      speaker: Adjuster
      english: I ask because your policy excludes water that seeps in from outside.
      korean: 밖에서 스며든 물은 약관상 보장에서 제외돼서 여쭙는 거예요.
      notes:
        - phrase: seeps in
          meaning: 스며들다
          explanation: 액체가 작은 틈으로 아주 천천히 들어오는 것을 말해요.
    - id: s-4119-03
      speaker: Emilio
      english: Are you telling me I've paid premiums for twelve years for nothing?
      korean: 제가 12년 동안 보험료를 헛냈다는 말씀이세요?
    - id: s-4119-04
      speaker: Adjuster
      english: Let's not get ahead of ourselves, since I haven't established the source yet.
      korean: 아직 원인을 확정하지 않았으니 앞서 나가지는 말죠.
      notes:
        - phrase: get ahead of ourselves
          meaning: 너무 앞서 나가다
          explanation: 확인되기 전에 미리 걱정하거나 들뜨는 것을 말릴 때 써요.
    - id: s-4119-05
      speaker: Emilio
      english: Sorry, I've barely slept, and I shouldn't be taking it out on you.
      korean: 죄송해요, 잠을 거의 못 자서요. 애먼 분께 화풀이하면 안 되는데.
      notes:
        - phrase: taking it out on
          meaning: ~에게 화풀이하는
          explanation: 잘못이 없는 사람에게 감정을 쏟는다는 뜻이에요.
    - id: s-4119-06
      speaker: Adjuster
      english: It's understandable. Oddly enough, the walls are dry above the waterline.
      korean: 그러실 만해요. 그런데 이상하게도 물이 찼던 선 위로는 벽이 말라 있네요.
    - id: s-4119-07
      speaker: Adjuster
      english: Did you notice anything unusual about the water itself?
      korean: 물 자체에 뭔가 특이한 점은 없었나요?
    - id: s-4119-08
      speaker: Emilio
      english: Now that you mention it, it was perfectly clear and slightly warm.
      korean: 말씀을 듣고 보니 아주 맑고 약간 따뜻했어요.
      notes:
        - phrase: Now that you mention it
          meaning: 듣고 보니
          explanation: 상대의 말 덕분에 잊고 있던 것이 떠올랐을 때 써요.
    - id: s-4119-09
      speaker: Adjuster
      english: Then the storm may have been a coincidence, because this water heater has split open.
      korean: 그럼 폭풍은 우연이었을 수도 있겠네요. 이 온수기가 터져 있거든요.
    - id: s-4119-10
      speaker: Emilio
      english: I shut everything off in a panic and never thought to look behind it.
      korean: 당황해서 전부 잠그기만 하고 그 뒤를 볼 생각은 못 했어요.
    - id: s-4119-11
      speaker: Adjuster
      english: It works in your favor, as a sudden failure like this is generally covered.
      korean: 고객님께 유리한 일이에요. 이런 갑작스러운 고장은 대체로 보장되거든요.
    - id: s-4119-12
      speaker: Emilio
      english: Would that extend to the belongings we had stored down here?
      korean: 여기 보관해 둔 물건들까지도 해당되나요?
    - id: s-4119-13
      speaker: Adjuster
      english: It should, so make an itemized list and don't throw anything away yet.
      korean: 그럴 겁니다. 품목별로 목록을 만드시고 아직 아무것도 버리지 마세요.
    - id: s-4119-14
      speaker: Emilio
      english: It's my parents' photo albums that I can't put a price on.
      korean: 값을 매길 수 없는 건 부모님 사진첩이에요.
    - id: s-4119-15
      speaker: Adjuster
      english: Freeze them today, and a specialist may be able to salvage most of them.
      korean: 오늘 얼려 두시면 전문가가 대부분 살릴 수 있을지도 몰라요.
    - id: s-4119-16
      speaker: Emilio
      english: I'll clear out the freezer while you finish taking your pictures.
      korean: 사진 마저 찍으시는 동안 저는 냉동실을 비울게요.

- id: d-4120
  level: B2
  topic: Home
  title: Smoke from the balcony below
  voices: { Priscilla: female, Hugo: male }
  sentences:
    - id: s-4120-00
      speaker: Priscilla
      english: I don't want to make a fuss, but your smoke drifts straight into our bedroom.
      korean: 유난 떨고 싶진 않은데, 담배 연기가 저희 침실로 곧장 들어와요.
      notes:
        - phrase: make a fuss
          meaning: 유난을 떨다
          explanation: 작은 일로 소란을 피운다는 뜻이에요. 불만 앞에 부정형으로 자주 붙여요.
    - id: s-4120-01
      speaker: Hugo
      english: I only go out on the balcony because I'm not allowed to smoke indoors.
      korean: 실내에서 못 피우게 하니까 발코니로 나가는 것뿐인데요.
    - id: s-4120-02
      speaker: Hugo
      english: As far as I'm aware, I'm not breaking any rules.
      korean: 제가 알기로는 규정을 어기는 것도 아니고요.
    - id: s-4120-03
      speaker: Priscilla
      english: You're within your rights, which is why I'm asking rather than complaining.
      korean: 그러실 권리는 있죠. 그래서 항의가 아니라 부탁을 드리는 거예요.
      notes:
        - phrase: within your rights
          meaning: 그럴 권리가 있는
          explanation: 마음에 들지는 않아도 규정상 문제없음을 인정할 때 써요.
    - id: s-4120-04
      speaker: Priscilla
      english: It's just that my son has asthma, and we can't keep the windows shut all summer.
      korean: 다만 아들이 천식이 있는데 여름 내내 창문을 닫아 둘 수가 없어서요.
    - id: s-4120-05
      speaker: Hugo
      english: I wish you'd said so sooner, because that puts it in a different light.
      korean: 진작 말씀하시지 그러셨어요. 그렇다면 얘기가 달라지죠.
      notes:
        - phrase: in a different light
          meaning: 다른 관점에서
          explanation: 새 정보 때문에 같은 일이 달리 보일 때 써요.
    - id: s-4120-06
      speaker: Priscilla
      english: Would it be too much to ask you to use the courtyard instead?
      korean: 대신 안뜰을 이용해 달라고 하면 무리한 부탁일까요?
    - id: s-4120-07
      speaker: Hugo
      english: I can manage that, and I'll stay well away from your side of the building.
      korean: 그 정도는 할 수 있어요. 댁이 있는 쪽에서는 멀찍이 떨어져 있을게요.

- id: d-4121
  level: B2
  topic: Home
  title: The landlord let himself in
  voices: { Zara: female, Landlord: male }
  sentences:
    - id: s-4121-00
      speaker: Zara
      english: I gather you let yourself into my apartment while I was at work yesterday.
      korean: 어제 제가 출근한 사이에 저희 집에 문을 열고 들어오셨나 보더군요.
      notes:
        - phrase: let yourself into
          meaning: 직접 문을 열고 들어가다
          explanation: 안에서 열어 주지 않았는데 열쇠로 들어간다는 뜻이에요.
    - id: s-4121-01
      speaker: Landlord
      english: I was only checking the radiator, and I didn't think you'd object.
      korean: 라디에이터만 점검한 거라 싫어하실 줄은 몰랐어요.
    - id: s-4121-02
      speaker: Zara
      english: Be that as it may, the lease entitles me to a day's notice.
      korean: 그렇다고 해도 계약서상 저는 하루 전에 통보받을 권리가 있어요.
      notes:
        - phrase: Be that as it may
          meaning: 그렇다고 하더라도
          explanation: 상대의 사정을 인정하되 내 입장은 그대로라는 격식 있는 말이에요.
    - id: s-4121-03
      speaker: Landlord
      english: You're right, I overstepped, and it won't happen again short of an emergency.
      korean: 맞아요, 제가 선을 넘었네요. 긴급 상황이 아니면 다시는 안 그럴게요.

- id: d-4122
  level: B2
  topic: Home
  title: A houseguest in week five
  voices: { Monique: female, Dale: male, Ricky: male-2 }
  sentences:
    - id: s-4122-00
      speaker: Monique
      english: Ricky, when you asked to stay a few days, that was five weeks ago.
      korean: 리키, 며칠만 있겠다고 한 게 5주 전이야.
    - id: s-4122-01
      speaker: Ricky
      english: Has it been that long? I hope I haven't overstayed my welcome.
      korean: 그렇게 오래됐어? 내가 눈치 없이 너무 오래 있었던 건 아니겠지.
      notes:
        - phrase: overstayed my welcome
          meaning: 눈치 없이 오래 머물렀다
          explanation: 환영받을 수 있는 기간을 넘겼다는 뜻이에요. 자리를 뜰 때 인사로도 써요.
    - id: s-4122-02
      speaker: Dale
      english: Nobody's saying that, and it's been great having you around.
      korean: 그런 말은 아니야. 네가 있어서 좋았어.
    - id: s-4122-03
      speaker: Monique
      english: Dale, we agreed that we weren't going to beat around the bush.
      korean: 데일, 빙빙 돌려 말하지 않기로 했잖아.
      notes:
        - phrase: beat around the bush
          meaning: 빙빙 돌려 말하다
          explanation: 꺼내기 힘든 본론을 피할 때 쓰며 부정문에 자주 나와요.
    - id: s-4122-04
      speaker: Dale
      english: Right. The truth is, we need our living room back by the first.
      korean: 맞아. 사실은 1일까지 우리 거실을 돌려받아야겠어.
    - id: s-4122-05
      speaker: Ricky
      english: I've been turned down for three apartments, and I was too embarrassed to tell you.
      korean: 집을 세 군데나 거절당했는데 창피해서 말을 못 했어.
    - id: s-4122-06
      speaker: Monique
      english: I wish you had, because we assumed you weren't even looking.
      korean: 말하지 그랬어. 우린 네가 알아보지도 않는 줄 알았잖아.
    - id: s-4122-07
      speaker: Dale
      english: A coworker of mine has a spare room, and I could put in a good word.
      korean: 내 동료한테 남는 방이 있는데 내가 잘 말해 줄 수 있어.
      notes:
        - phrase: put in a good word
          meaning: 좋게 말해 주다
          explanation: 결정권이 있는 사람에게 누군가를 추천해 준다는 뜻이에요.
    - id: s-4122-08
      speaker: Ricky
      english: Please do, and one way or another, I'll be out by the first.
      korean: 꼭 부탁해. 그리고 어떻게든 1일까지는 나갈게.

- id: d-4123
  level: B2
  topic: Home
  title: Letting the lawn go wild
  voices: { Clifford: male, Anjali: female }
  sentences:
    - id: s-4123-00
      speaker: Clifford
      english: If your mower's broken, you're more than welcome to borrow mine.
      korean: 잔디깎이가 고장 난 거면 저희 걸 얼마든지 빌려 쓰세요.
    - id: s-4123-01
      speaker: Anjali
      english: I can take a hint, but I'm actually turning it into a wildflower meadow.
      korean: 무슨 뜻인지는 알겠는데, 사실 야생화 풀밭으로 바꾸는 중이에요.
      notes:
        - phrase: take a hint
          meaning: 눈치를 채다
          explanation: 돌려 말한 속뜻을 알아듣는다는 뜻이에요.
    - id: s-4123-02
      speaker: Clifford
      english: Forgive me, but from my porch it's becoming a bit of an eyesore.
      korean: 실례지만 저희 현관에서 보면 좀 흉해지고 있어서요.
      notes:
        - phrase: an eyesore
          meaning: 눈에 거슬리는 것
          explanation: 눈병이 아니라 경관을 해치는 건물이나 물건을 말해요.
    - id: s-4123-03
      speaker: Anjali
      english: The first year is admittedly ugly, but it needs a fraction of the water.
      korean: 첫해에 보기 싫은 건 인정하지만 물이 훨씬 적게 들어요.
    - id: s-4123-04
      speaker: Clifford
      english: That's all very well until the weeds start spreading into my lawn.
      korean: 잡초가 저희 잔디로 번지기 전까지는 다 좋은 얘기죠.
      notes:
        - phrase: That's all very well
          meaning: 그건 다 좋지만
          explanation: 칭찬처럼 들리지만 곧 반론이 이어진다는 신호예요.
    - id: s-4123-05
      speaker: Anjali
      english: What if I kept a neat border mowed along your side and the sidewalk?
      korean: 그 댁 쪽과 인도 쪽 가장자리는 깔끔하게 깎아 두면 어떨까요?
    - id: s-4123-06
      speaker: Clifford
      english: That would at least make it look deliberate rather than abandoned.
      korean: 그러면 적어도 방치한 게 아니라 일부러 그런 걸로는 보이겠네요.
    - id: s-4123-07
      speaker: Anjali
      english: I'll do it this weekend, if you'll reserve judgment until next June.
      korean: 내년 6월까지 판단을 미뤄 주신다면 이번 주말에 그렇게 할게요.

- id: d-4124
  level: B2
  topic: Home
  title: The first night as owners
  voices: { Tobin: male, Carys: female }
  sentences:
    - id: s-4124-00
      speaker: Tobin
      english: Is it normal to feel sick to your stomach the day you buy a house?
      korean: 집 산 날 속이 울렁거리는 게 정상이야?
    - id: s-4124-01
      speaker: Carys
      english: It's just buyer's remorse, and apparently almost everyone goes through it.
      korean: 큰돈 쓰고 나서 드는 후회일 뿐이야. 거의 다들 겪는대.
      notes:
        - phrase: buyer's remorse
          meaning: 구매 후의 후회
          explanation: 집이나 차처럼 비싼 것을 산 직후에 밀려오는 불안을 말해요.
    - id: s-4124-02
      speaker: Tobin
      english: It just dawned on me that if something breaks, there's no landlord to call.
      korean: 뭐가 고장 나도 전화할 집주인이 없다는 게 방금 실감 났어.
      notes:
        - phrase: dawned on me
          meaning: 비로소 깨달았다
          explanation: 동이 트듯 서서히 분명해진다는 뜻으로, 깨달은 내용이 주어예요.
    - id: s-4124-03
      speaker: Carys
      english: True, but there's also no one who can ever ask us to leave.
      korean: 맞아, 하지만 우리한테 나가라고 할 사람도 없잖아.

- id: d-4125
  level: B2
  topic: Home
  title: Who pays for the bigger room?
  voices: { Soren: male, Latoya: female }
  sentences:
    - id: s-4125-00
      speaker: Soren
      english: I'm not convinced an even split is fair when your room is twice the size.
      korean: 네 방이 두 배나 큰데 반반 내는 게 공평한지 잘 모르겠어.
      notes:
        - phrase: I'm not convinced
          meaning: 납득이 잘 안 된다
          explanation: I disagree보다 부드럽고, 설득될 여지를 남겨요.
    - id: s-4125-01
      speaker: Latoya
      english: It's bigger, granted, but it also overlooks a bus stop.
      korean: 더 큰 건 인정하지만 창밖이 바로 버스 정류장이잖아.
    - id: s-4125-02
      speaker: Soren
      english: You have your own bathroom, which more than makes up for the noise.
      korean: 전용 욕실이 있으니까 소음은 상쇄하고도 남지.
      notes:
        - phrase: more than makes up for
          meaning: 상쇄하고도 남는다
          explanation: 동사 앞의 more than은 '~하고도 남는다'는 뜻을 더해요.
    - id: s-4125-03
      speaker: Latoya
      english: We could go around in circles all night, so here's a thought.
      korean: 이러다간 밤새 같은 말만 할 테니까 이렇게 해 보자.
      notes:
        - phrase: go around in circles
          meaning: 제자리를 맴돌다
          explanation: 논의가 진전 없이 같은 자리로 돌아올 때 써요.
    - id: s-4125-04
      speaker: Latoya
      english: You set the price for each room, and I get to choose between them.
      korean: 네가 방마다 값을 정하고, 고르는 건 내가 하는 거야.
    - id: s-4125-05
      speaker: Soren
      english: So if I overprice the big one, I could end up stuck with it.
      korean: 그러니까 큰 방을 너무 비싸게 매기면 내가 그걸 떠안을 수도 있다는 거네.
    - id: s-4125-06
      speaker: Latoya
      english: Exactly, which gives you every reason to be fair.
      korean: 바로 그거야. 그러니 넌 공평하게 매길 수밖에 없지.
    - id: s-4125-07
      speaker: Soren
      english: All right, nine hundred for the big room and seven hundred for the small.
      korean: 좋아, 큰 방은 900달러, 작은 방은 700달러.
    - id: s-4125-08
      speaker: Latoya
      english: I'll stay put and pay the extra, starting next month.
      korean: 난 그대로 있고 다음 달부터 더 낼게.

- id: d-4126
  level: B2
  topic: Home
  title: The table nobody wants
  voices: { Aunt: female, Desmond: male }
  sentences:
    - id: s-4126-00
      speaker: Aunt
      english: I've always intended for you to have the dining set, all twelve chairs included.
      korean: 이 식탁 세트는 의자 열두 개까지 전부 너한테 줄 생각이었단다.
    - id: s-4126-01
      speaker: Desmond
      english: I'm touched, but it would take up my entire apartment.
      korean: 감동이지만 그걸 들이면 저희 집이 꽉 찰 거예요.
    - id: s-4126-02
      speaker: Aunt
      english: It's been handed down for three generations, and you won't be renting forever.
      korean: 삼대째 물려 내려온 거고, 네가 평생 세 들어 살 것도 아니잖니.
      notes:
        - phrase: handed down
          meaning: 대물림된
          explanation: 물건뿐 아니라 요리법이나 이야기가 전해질 때도 써요.
    - id: s-4126-03
      speaker: Desmond
      english: I'd hate to accept it out of guilt and leave it in storage.
      korean: 죄송한 마음에 받아 놓고 창고에 처박아 두기는 싫어요.
      notes:
        - phrase: out of guilt
          meaning: 죄책감 때문에
          explanation: out of 뒤에 감정을 붙이면 행동의 동기를 나타내요.
    - id: s-4126-04
      speaker: Aunt
      english: Your generation doesn't seem to attach much value to these things.
      korean: 너희 세대는 이런 것에 별 가치를 안 두는 것 같구나.
    - id: s-4126-05
      speaker: Desmond
      english: It's the Sunday dinners I treasure, rather than the table itself.
      korean: 제가 소중히 여기는 건 식탁 자체보다 일요일마다 함께한 저녁 식사예요.
    - id: s-4126-06
      speaker: Desmond
      english: If you could spare the blue soup bowl, I'd use it every week.
      korean: 그 파란 수프 그릇을 주실 수 있다면 매주 쓸게요.
      notes:
        - phrase: spare
          meaning: 내어 주다
          explanation: 없어도 괜찮아서 남에게 줄 수 있다는 뜻이에요. 시간에도 써요.
    - id: s-4126-07
      speaker: Aunt
      english: That chipped old thing? I had no idea it meant anything to you.
      korean: 그 이 빠진 낡은 것 말이니? 너한테 의미가 있는 줄은 몰랐구나.
    - id: s-4126-08
      speaker: Aunt
      english: Take it today, and I'll find a big family for the table.
      korean: 오늘 가져가렴. 식탁은 식구 많은 집을 찾아 주마.

- id: d-4127
  level: B2
  topic: Home
  title: Little tunnels by the porch
  voices: { Inspector: male, Wilma: female }
  sentences:
    - id: s-4127-00
      speaker: Wilma
      english: Please tell me these little tunnels aren't what I think they are.
      korean: 이 작은 굴들이 제가 생각하는 그건 아니겠죠.
    - id: s-4127-01
      speaker: Inspector
      english: They're termites, I'm afraid, and what's visible may be the tip of the iceberg.
      korean: 안타깝지만 흰개미예요. 눈에 보이는 건 빙산의 일각일 수도 있고요.
      notes:
        - phrase: the tip of the iceberg
          meaning: 빙산의 일각
          explanation: 우리말처럼 드러나지 않은 더 큰 문제가 있을 때 써요.
    - id: s-4127-02
      speaker: Wilma
      english: I first noticed them last spring, and I could kick myself for ignoring it.
      korean: 지난봄에 처음 봤는데 그냥 넘긴 게 너무 후회돼요.
      notes:
        - phrase: could kick myself
          meaning: 나 자신이 한심하다
          explanation: 피할 수 있었던 실수를 자책할 때 쓰는 구어예요.
    - id: s-4127-03
      speaker: Inspector
      english: Let me get under the house and see how far they've actually spread.
      korean: 집 밑에 들어가서 실제로 어디까지 퍼졌는지 볼게요.

- id: d-4128
  level: B2
  topic: Home
  title: Breaking the lease early
  voices: { Kendrick: male, Manager: female }
  sentences:
    - id: s-4128-00
      speaker: Kendrick
      english: My father is seriously ill, and I need to get out of my lease early.
      korean: 아버지가 편찮으셔서 임대 계약을 일찍 끝내야 해요.
    - id: s-4128-01
      speaker: Manager
      english: I'm sorry to hear that, but strictly speaking, you're on the hook until December.
      korean: 안타깝네요. 하지만 엄밀히 말하면 12월까지는 월세를 책임지셔야 해요.
      notes:
        - phrase: on the hook
          meaning: (돈을) 물어야 하는
          explanation: 낚싯바늘에 걸린 모습이에요. 책임을 벗으면 off the hook이에요.
    - id: s-4128-02
      speaker: Kendrick
      english: I can't possibly pay rent in two cities for seven months.
      korean: 일곱 달 동안 두 도시에서 월세를 내는 건 도저히 무리예요.
    - id: s-4128-03
      speaker: Kendrick
      english: Would you have any objection to my subletting the place?
      korean: 제가 이 집을 다른 사람에게 다시 세놓는 건 안 될까요?
      notes:
        - phrase: subletting
          meaning: 전대하는 것
          explanation: 세입자가 다시 세를 주는 것으로, 대개 집주인의 동의가 필요해요.
    - id: s-4128-04
      speaker: Manager
      english: I'd advise against it, since you'd still be liable for any damage.
      korean: 파손이 생기면 여전히 본인 책임이라 권하지 않아요.
      notes:
        - phrase: advise against
          meaning: ~하지 말라고 권하다
          explanation: 금지하지는 않지만 말리고 싶을 때 쓰는 정중한 표현이에요.
    - id: s-4128-05
      speaker: Kendrick
      english: Is there an alternative that would let me make a clean break?
      korean: 깔끔하게 정리할 수 있는 다른 방법이 있을까요?
    - id: s-4128-06
      speaker: Manager
      english: If you find a qualified tenant to take over, we'll release you altogether.
      korean: 조건에 맞는 세입자를 구해 승계하시면 계약에서 완전히 빼 드릴게요.
    - id: s-4128-07
      speaker: Manager
      english: Under the circumstances, I'm also prepared to waive the transfer fee.
      korean: 사정이 그러시니 승계 수수료도 면제해 드릴 수 있고요.
    - id: s-4128-08
      speaker: Kendrick
      english: That's more than I'd hoped for, so I'll post an ad this evening.
      korean: 기대한 것 이상이네요. 오늘 저녁에 광고를 올릴게요.

- id: d-4129
  level: B2
  topic: Home
  title: Piano practice at dawn
  voices: { Matteo: male, Yoonhee: female }
  sentences:
    - id: s-4129-00
      speaker: Matteo
      english: Your daughter's playing has come a long way, but six in the morning is pushing it.
      korean: 따님 연주가 많이 늘긴 했는데, 아침 여섯 시는 좀 지나치네요.
      notes:
        - phrase: pushing it
          meaning: 도를 넘는
          explanation: 참아 줄 수 있는 한계에 아슬아슬하게 닿았다는 뜻이에요.
    - id: s-4129-01
      speaker: Yoonhee
      english: She has an audition coming up, and I should have checked with you first.
      korean: 오디션을 앞두고 있어서요. 먼저 여쭤봤어야 했는데요.
    - id: s-4129-02
      speaker: Matteo
      english: I'm out from three to seven, so she can play her heart out then.
      korean: 제가 세 시부터 일곱 시까지는 집에 없으니 그때는 마음껏 쳐도 돼요.
    - id: s-4129-03
      speaker: Yoonhee
      english: We'll stick to those hours and move the piano off the shared wall.
      korean: 그 시간을 지키고, 피아노도 맞닿은 벽에서 떼어 놓을게요.

- id: d-4130
  level: B2
  topic: Home
  title: A yard or a short commute
  voices: { Noelle: female, Byron: male }
  sentences:
    - id: s-4130-00
      speaker: Noelle
      english: For what we pay here, we could have three bedrooms and a yard in the suburbs.
      korean: 여기 내는 돈이면 교외에서는 방 세 개에 마당까지 있는 집에 살 수 있어.
    - id: s-4130-01
      speaker: Byron
      english: And I'd only ever see it in the dark, after a ninety-minute commute.
      korean: 그리고 난 90분 걸려 퇴근해서 그 집을 깜깜할 때만 보겠지.
    - id: s-4130-02
      speaker: Noelle
      english: We've outgrown this place, Byron, and the baby's sleeping in a closet.
      korean: 바이런, 이 집은 이제 우리한테 너무 좁아. 아기가 벽장에서 자잖아.
      notes:
        - phrase: outgrown
          meaning: 커져서 안 맞게 된
          explanation: 아이가 자라 옷이 작아질 때처럼 식구가 늘어 집이 좁아질 때도 써요.
    - id: s-4130-03
      speaker: Byron
      english: I don't deny it's cramped, but everything we love is within walking distance.
      korean: 비좁은 건 부정 안 해. 하지만 우리가 좋아하는 게 다 걸어갈 거리에 있잖아.
      notes:
        - phrase: cramped
          meaning: 비좁은
          explanation: 사람과 짐에 비해 공간이 답답하다는 뜻이에요. narrow는 폭이 좁은 거예요.
    - id: s-4130-04
      speaker: Noelle
      english: When did we last take advantage of any of it, apart from the pharmacy?
      korean: 약국 말고 그중 하나라도 마지막으로 누려 본 게 언제야?
    - id: s-4130-05
      speaker: Byron
      english: Maybe I'm clinging to a life we don't actually lead anymore.
      spoken: Maybe I'm clinging to a life we don't actually leed anymore.
      korean: 어쩌면 내가 이젠 살지도 않는 삶에 매달리고 있는 건지도 모르겠다.
    - id: s-4130-06
      speaker: Noelle
      english: I'd miss it too, and there's a trade-off whichever way we go.
      korean: 나도 그리울 거야. 어느 쪽을 택하든 잃는 건 있어.
      notes:
        - phrase: a trade-off
          meaning: 얻는 대신 잃는 것
          explanation: 두 가지를 다 가질 수 없어 맞바꿔야 하는 관계를 말해요.
    - id: s-4130-07
      speaker: Byron
      english: Could we rent out there for a year before committing to anything?
      korean: 뭔가 확정하기 전에 거기서 1년만 세 들어 살아 보면 안 될까?
    - id: s-4130-08
      speaker: Noelle
      english: That seems sensible, so let's start with places near a train station.
      korean: 그게 현명하겠다. 기차역 근처 집부터 알아보자.

- id: d-4131
  level: B2
  topic: Home
  title: A crack that keeps growing
  voices: { Ophelia: female, Engineer: male }
  sentences:
    - id: s-4131-00
      speaker: Ophelia
      english: We've patched this crack twice, and each time it's come back a little wider.
      korean: 이 균열을 두 번이나 메웠는데 그때마다 조금씩 더 벌어져서 다시 생겼어요.
    - id: s-4131-01
      speaker: Engineer
      english: Patching only masks the problem, so we need to get to the bottom of it.
      korean: 메우는 건 문제를 가릴 뿐이라 근본 원인을 밝혀야 해요.
      notes:
        - phrase: get to the bottom of
          meaning: ~의 근본 원인을 밝히다
          explanation: 되풀이되는 고장이나 수상한 일을 끝까지 파헤칠 때 써요.
    - id: s-4131-02
      speaker: Ophelia
      english: Could it have anything to do with the rainwater that pools by that corner?
      korean: 저 모퉁이에 고이는 빗물하고 무슨 관련이 있을 수도 있나요?
    - id: s-4131-03
      speaker: Engineer
      english: It may well, so I'd fix the drainage before spending a cent on the foundation.
      korean: 충분히 그럴 수 있어서, 저라면 기초에 돈을 쓰기 전에 배수부터 고치겠어요.
